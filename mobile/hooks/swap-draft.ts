import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { RosterMember, Shift } from '@tanawub/shared/roster';
import { hasStarted } from '@tanawub/shared/shift-rules';
import type { Swap } from '@tanawub/shared/swaps';
import { joinWithDots } from '@/lib/names';
import type { RosterIndex } from '@/lib/roster';
import type { Routes } from '@/lib/routes';
import { listColleagues, type Colleague } from '@/lib/swaps';
import { useMemberDetails } from './members';
import { useShiftRoster } from './rotation';
import { useMember } from './runtime';
import { useSwaps } from './swaps';
import { useDateFormatter, useNow } from './time';

export interface SwapDraft {
  /** The shift that the member gives. */
  shift: Shift;
  /** Its group's roster, without the holds of a `previousSwap` that sending would cancel. */
  roster: RosterIndex;
  colleagues: Colleague[];
  previousSwap?: Swap;
  /** Set if the member can no longer give the shift. */
  blockedReason?: string;
}

function releaseHolds(roster: RosterIndex, swap: Swap | undefined): RosterIndex {
  if (swap?.status !== 'pending') return roster;
  const releasedIds = [swap.fromShiftId, swap.toShiftId];
  return {
    ...roster,
    heldShiftIds: roster.heldShiftIds?.filter((id) => !releasedIds.includes(id)),
  };
}

/** Queries what the screens that request or offer a shift share. `data` is null if it is gone. */
export function useSwapDraft({ shiftId, previousSwapId }: Routes['RequestSwap']) {
  const { t } = useTranslation();
  const now = useNow();
  const memberId = useMember()?.memberId ?? '';
  const { data: roster, error, refetch } = useShiftRoster(shiftId);
  const previousSwap = useSwaps().data?.find((swap) => swap.id === previousSwapId);

  const data = useMemo((): SwapDraft | null | undefined => {
    const shift = roster?.find(shiftId);
    if (roster && !shift) return null;
    // The shift can be known from the member's own shifts before its group's roster has loaded.
    if (!roster || shift?.groupId !== roster.groupId) return undefined;

    const draft = {
      shift,
      previousSwap,
      roster: releaseHolds(roster, previousSwap),
      colleagues: listColleagues(roster, memberId, shift, now),
    };
    if (shift.assigneeId !== memberId)
      return { ...draft, blockedReason: t('apiError.not_your_shift') };
    if (hasStarted(shift, now)) return { ...draft, blockedReason: t('apiError.shift_started') };
    return draft;
  }, [t, now, memberId, roster, shiftId, previousSwap]);

  return { data, error, refetch };
}

/** Returns a formatter of what tells a member from a namesake. It gives '' for a unique name. */
export function useNamesakeDetails(roster: RosterIndex) {
  const { t } = useTranslation();
  const now = useNow();
  const formatter = useDateFormatter();
  const formatDetails = useMemberDetails(roster.groupId);
  return ({ memberStatus, memberNumber = null, ...member }: RosterMember): string => {
    if (!memberStatus) return '';
    const nextShift = roster.getMemberShifts(member.id).find((shift) => !hasStarted(shift, now));
    return joinWithDots(
      formatDetails({ ...member, memberStatus, memberNumber, groupId: roster.groupId }),
      nextShift && t('swaps.nextShiftOn', { day: formatter.day(nextShift.date, 'dayMonth') }),
    );
  };
}
