import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { groupBy } from '@tanawub/shared/collections';
import type { Shift } from '@tanawub/shared/roster';
import { overlaps } from '@tanawub/shared/shift-rules';
import { useDoubleBookings } from '@/hooks/manage-shifts';
import { useMonthRoster, type DaySelection } from '@/hooks/month';
import { joinWithDots } from '@/lib/names';
import type { RosterIndex } from '@/lib/roster';
import { DayShifts } from '../roster/day-shifts';
import { ServiceRow } from '../roster/shift-rows';
import { StaleRosterNotice } from '../roster/stale-roster-notice';
import { Stripe } from '../ui/card';
import { LegendItem, MonthGrid, type DayMark } from '../ui/month-grid';
import { Hint } from '../ui/notice';
import { Scroll } from '../ui/page';
import { Loaded } from '../ui/states';

function DoubleBookingHeader({ shift, roster }: { shift: Shift; roster: RosterIndex }) {
  const { t } = useTranslation();
  const isInOtherGroup = roster.busy.some(
    (booking) => booking.assigneeId === shift.assigneeId && overlaps(booking, shift),
  );
  const key = isInOtherGroup ? 'manageShifts.bookedInOtherGroup' : 'manageShifts.bookedTwice';
  return (
    <View className="bg-danger-soft px-4 py-2">
      <Hint
        icon="alert-circle"
        tone="danger"
        text={t(key, { name: roster.getName(shift.assigneeId) })}
      />
      <Stripe kind="danger" />
    </View>
  );
}

interface Props {
  groupId: string;
  selection: DaySelection;
  onOpen: (shift: Shift, roster: RosterIndex) => void;
}

/** A group's month: the number of shifts of each day, its empty days and its double bookings. */
export function CoverageView({ groupId, selection, onOpen }: Props) {
  const { t } = useTranslation();
  const { query } = useMonthRoster(groupId, selection.month);
  const doubleBookings = useDoubleBookings(query.data);
  const groupShifts = query.data?.service;
  const shiftsByDate = useMemo(
    () => groupBy(groupShifts ?? [], (shift) => shift.date),
    [groupShifts],
  );
  const isDoubleBooked = (shift: Shift) => doubleBookings.has(shift);

  function getMark(day: string): DayMark {
    const shifts = shiftsByDate.get(day);
    if (!shifts) return { label: t('manageShifts.noShift'), tint: 'gold', count: { value: 0 } };
    const label = t('roster.shifts', { count: shifts.length });
    if (!shifts.some(isDoubleBooked))
      return { label, isFilled: true, count: { value: shifts.length } };
    return {
      label: joinWithDots(label, t('roster.doubleBooking')),
      tint: 'red',
      count: { value: shifts.length, icon: 'alert-circle' },
    };
  }

  /** Double bookings come first, under a header for each person. */
  function renderRows(shifts: Shift[], roster: RosterIndex) {
    const renderRow = (shift: Shift) => (
      <ServiceRow
        key={shift.id}
        {...{ shift, roster, doubleBookings }}
        onOpen={() => onOpen(shift, roster)}
      />
    );
    const conflictsByAssignee = groupBy(shifts.filter(isDoubleBooked), (shift) => shift.assigneeId);
    const conflictRows = [...conflictsByAssignee].flatMap(([assigneeId, conflicts]) => [
      <DoubleBookingHeader key={assigneeId} shift={conflicts[0]} roster={roster} />,
      ...conflicts.map(renderRow),
    ]);
    return [...conflictRows, ...shifts.filter((shift) => !isDoubleBooked(shift)).map(renderRow)];
  }

  const legend = (
    <>
      <LegendItem count={3} tone="muted" label={t('manageShifts.shifts')} />
      <LegendItem icon="alert-circle" tone="danger" label={t('roster.doubleBooking')} />
      <LegendItem count={0} tone="accentText" label={t('manageShifts.noShift')} />
    </>
  );

  return (
    <Scroll>
      <StaleRosterNotice query={query} className="mb-2" />
      <MonthGrid {...selection} getMark={groupShifts && getMark} legend={legend} />
      <Loaded query={query} className="mt-4">
        {(roster) => (
          <DayShifts
            day={selection.selected}
            shiftsByDate={shiftsByDate}
            emptyText={t('roster.emptyDay')}
            renderRows={(shifts) => renderRows(shifts, roster)}
          />
        )}
      </Loaded>
    </Scroll>
  );
}
