import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RosterMember, Shift } from '@tanawub/shared/roster';
import { sortByLikeness } from '@tanawub/shared/swap-suggestions';
import { RequestForm, RequestSummary } from '@/components/swaps/request-form';
import { ShiftChoice } from '@/components/swaps/shift-choice';
import { StackPage } from '@/components/ui/page';
import { Section } from '@/components/ui/section';
import { EmptyState } from '@/components/ui/states';
import { useShiftRoster } from '@/hooks/rotation';
import { useMember } from '@/hooks/runtime';
import { useNow } from '@/hooks/time';
import { useWeekendDays } from '@/hooks/weekend-days';
import type { RosterIndex } from '@/lib/roster';
import type { ScreenProps } from '@/lib/routes';
import { getMemberConflict, listSwappableShifts } from '@/lib/swaps';

interface FormProps {
  roster: RosterIndex;
  colleague: RosterMember;
  /** The shift that `colleague` offers. */
  takes: Shift;
}

/** Returns the member's shifts to give for `takes`: first those that suit both, the most alike first. */
function useRankedOwnShifts({ roster, colleague, takes }: FormProps): Shift[] {
  const now = useNow();
  const weekendDays = useWeekendDays();
  const memberId = useMember()?.memberId ?? '';
  const shifts = listSwappableShifts(roster, { giverId: memberId, takerId: colleague.id }, now);
  const suitableShifts = shifts.filter(
    (gives) =>
      gives.date !== takes.date &&
      !getMemberConflict(roster, memberId, takes, gives) &&
      !getMemberConflict(roster, colleague.id, gives, takes),
  );
  return [...new Set([...sortByLikeness(suitableShifts, takes, weekendDays), ...shifts])];
}

function ExchangeForm({ roster, colleague, takes }: FormProps) {
  const { t } = useTranslation();
  const ownShifts = useRankedOwnShifts({ roster, colleague, takes });
  const bestShift = ownShifts.find(({ id }) => !roster.heldShiftIds?.includes(id));
  const [selectedId, setSelectedId] = useState(bestShift?.id);
  const terms = { colleague, takes, gives: ownShifts.find(({ id }) => id === selectedId) ?? null };

  function getBlockedReason() {
    if (takes.assigneeId !== colleague.id) return t('apiError.offer_taken');
    if (terms.gives) return undefined;
    return bestShift
      ? t('offers.chooseShift')
      : t('offers.noShiftToGive', { name: colleague.fullName });
  }

  return (
    <RequestForm roster={roster} terms={terms} blockedReason={getBlockedReason()}>
      <RequestSummary roster={roster} terms={terms} />
      {ownShifts.length > 0 && (
        <Section title={t('offers.yourShift')}>
          <ShiftChoice
            shifts={ownShifts}
            heldShiftIds={roster.heldShiftIds}
            value={selectedId}
            onChange={setSelectedId}
          />
        </Section>
      )}
    </RequestForm>
  );
}

/** An ordinary request to the owner of an offer, with the offered shift in return. */
export function ProposeExchangeScreen({ route: { params } }: ScreenProps<'ProposeExchange'>) {
  const { t } = useTranslation();
  const { data: roster } = useShiftRoster(params.shiftId);
  const takes = roster?.find(params.shiftId);
  const colleague = roster?.members.find(({ id, userId }) => userId && id === params.memberId);
  if (roster && takes && colleague) return <ExchangeForm {...{ roster, colleague, takes }} />;
  return (
    <StackPage title={t('swaps.request')}>
      <EmptyState icon="calendar-outline" title={t('apiError.offer_closed')} />
    </StackPage>
  );
}
