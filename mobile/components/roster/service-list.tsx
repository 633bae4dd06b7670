import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { groupBy } from '@tanawub/shared/collections';
import type { Shift } from '@tanawub/shared/roster';
import type { Booking } from '@tanawub/shared/shift-rules';
import { useNow, useToday } from '@/hooks/time';
import type { RosterIndex } from '@/lib/roster';
import { LineList, linesOf } from '../ui/list';
import { EmptyState } from '../ui/states';
import { DayHeading, ServiceRow } from './shift-rows';

export interface RosterListProps {
  roster: RosterIndex;
  onOpen: (shift: Shift) => void;
  onRefresh: () => Promise<unknown>;
}

/** A group's shifts day by day from today on, after last night's if they are still running. */
export function ServiceList({
  roster,
  doubleBookings,
  onOpen,
  onRefresh,
}: RosterListProps & { doubleBookings?: ReadonlySet<Booking> }) {
  const { t } = useTranslation();
  const now = new Date(useNow()).toISOString();
  const today = useToday();

  const lines = useMemo(() => {
    const shifts = roster.service.filter((shift) => shift.date >= today || shift.endsAt > now);
    return [...groupBy(shifts, (shift) => shift.date)].flatMap(([day, items], index) =>
      linesOf({
        id: day,
        kind: 'shift',
        items,
        heading: () => (
          <DayHeading
            day={day}
            aside={t('roster.shifts', { count: items.length })}
            first={index === 0}
          />
        ),
        draw: (shift) => <ServiceRow {...{ shift, roster, doubleBookings, onOpen }} />,
      }),
    );
  }, [t, roster, doubleBookings, today, now, onOpen]);

  const empty = (
    <EmptyState
      icon="calendar-outline"
      title={t('roster.noRoster')}
      text={t('roster.noRosterText')}
    />
  );
  return <LineList items={lines} empty={empty} onRefresh={onRefresh} />;
}
