import { useTranslation } from 'react-i18next';
import type { ScheduleConflict } from '@tanawub/shared/shift-rules';
import type { SwapSide } from '@tanawub/shared/swaps';
import { getMemberConflict } from '@/lib/swaps';
import { useRosterFinder } from './rotation';
import { useMember } from './runtime';
import { useDateFormatter } from './time';

export type ExchangeSide = Omit<SwapSide, 'incoming'>;

/** Returns a formatter for the conflict of the person `name` or, without one, of the member. */
export function useConflictFormatter() {
  const { t } = useTranslation();
  const formatter = useDateFormatter();
  return (conflict: ScheduleConflict, name = ''): string => {
    const prefix = name ? 'their' : 'my';
    if (conflict.kind === 'overlap') return t(`swaps.${prefix}Overlap`, { name });
    if (conflict.rest === 0) return t(`swaps.${prefix}NoRest`, { name });
    return t(`swaps.${prefix}ShortRest`, { name, length: formatter.length(conflict.rest) });
  };
}

/** Describes the conflicts that an exchange gives either person. Undefined until the roster loads. */
export function useConflictWarnings({ gives, takes, otherName, otherMemberId }: ExchangeSide) {
  const member = useMember();
  const formatConflict = useConflictFormatter();
  const findRoster = useRosterFinder();
  const shift = gives ?? takes;
  const roster = shift && findRoster(shift.id);
  if (!member || !roster) return undefined;

  const ownConflict = getMemberConflict(roster, member.memberId, takes, gives);
  const otherConflict = getMemberConflict(roster, otherMemberId, gives, takes);
  return [
    ownConflict && formatConflict(ownConflict),
    otherConflict && formatConflict(otherConflict, otherName),
  ].filter((warning) => warning !== undefined);
}
