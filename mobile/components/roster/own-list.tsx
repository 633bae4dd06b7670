import { useTranslation } from 'react-i18next';
import { groupBy } from '@tanawub/shared/collections';
import { hasEnded, hasStarted } from '@tanawub/shared/shift-rules';
import { getMonth } from '@tanawub/shared/time';
import { useSwapHolding } from '@/hooks/swaps';
import { useNow, useToday } from '@/hooks/time';
import { SyncInvitation } from '../calendar/sync-invitation';
import { Icon } from '../ui/icon';
import { LineList, linesOf } from '../ui/list';
import { EmptyState } from '../ui/states';
import { Touch } from '../ui/touch';
import { MonthSummary } from './month-summary';
import type { RosterListProps } from './service-list';
import { ShiftHero } from './shift-hero';
import { OwnShiftRow } from './shift-rows';

/** A member's shifts from today on, month by month, under a summary of the next one. */
export function OwnList({
  roster,
  memberId,
  onOpen,
  onRefresh,
}: RosterListProps & { memberId: string }) {
  const { t } = useTranslation();
  const now = useNow();
  const today = useToday();
  const findHoldingSwap = useSwapHolding();
  const allShifts = roster.getMemberShifts(memberId);
  const shifts = allShifts.filter((shift) => shift.date >= today || !hasEnded(shift, now));
  const next = shifts.find((shift) => !hasEnded(shift, now));

  const shiftsByMonth = groupBy(shifts, (shift) => getMonth(shift.date));
  const lines = [...shiftsByMonth].flatMap(([month, items]) =>
    linesOf({
      id: month,
      kind: 'shift',
      items,
      apart: true,
      heading: () => <MonthSummary shifts={allShifts} month={month} />,
      draw: (shift) => (
        <OwnShiftRow {...{ shift, roster, onOpen }} held={findHoldingSwap(shift) !== undefined} />
      ),
    }),
  );

  const hero = next && (
    <Touch onPress={() => onOpen(next)}>
      <ShiftHero
        shift={next}
        eyebrow={t(hasStarted(next, now) ? 'roster.currentShift' : 'roster.nextShift')}
        trailing={<Icon name="chevron-forward" size={16} tone="onHero" />}
      />
    </Touch>
  );
  // The current month keeps its totals after its last shift.
  const header = (
    <>
      {hero}
      {next && <SyncInvitation />}
      {!shiftsByMonth.has(getMonth(today)) && (
        <MonthSummary shifts={allShifts} month={getMonth(today)} />
      )}
    </>
  );
  const empty = (
    <EmptyState
      icon="cafe-outline"
      title={t('roster.noOwnShift')}
      text={t('roster.noOwnShiftText')}
    />
  );
  return <LineList items={lines} header={header} empty={empty} onRefresh={onRefresh} />;
}
