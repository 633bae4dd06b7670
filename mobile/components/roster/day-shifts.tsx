import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Shift } from '@tanawub/shared/roster';
import { hasEnded } from '@tanawub/shared/shift-rules';
import { plusDays } from '@tanawub/shared/time';
import { useNow, useToday } from '@/hooks/time';
import { countAssignees } from '@/lib/roster';
import { RowCard } from '../ui/card';
import { Section } from '../ui/section';
import { Text } from '../ui/text';
import { DayHeading } from './shift-rows';

interface Props {
  day: string;
  shiftsByDate: Map<string, Shift[]>;
  /** Replaces the number of shifts in the heading. */
  aside?: string;
  emptyText: string;
  renderRows: (shifts: Shift[]) => ReactNode;
}

/** The shifts that start on `day`. For today, yesterday's that are still running come first. */
export function DayShifts({ day, shiftsByDate, aside, emptyText, renderRows }: Props) {
  const { t } = useTranslation();
  const now = useNow();
  const isToday = useToday() === day;
  const shifts = shiftsByDate.get(day) ?? [];
  const previousShifts = shiftsByDate.get(plusDays(day, -1)) ?? [];
  const runningShifts = isToday ? previousShifts.filter((shift) => !hasEnded(shift, now)) : [];

  return (
    <>
      {runningShifts.length > 0 && (
        <Section
          title={t('roster.sinceYesterday')}
          aside={t('roster.onDutyCount', { count: countAssignees(runningShifts) })}
        >
          <RowCard>{renderRows(runningShifts)}</RowCard>
        </Section>
      )}
      <DayHeading day={day} aside={aside ?? t('roster.shifts', { count: shifts.length })} />
      <RowCard>
        {renderRows(shifts)}
        {shifts.length === 0 && (
          <Text tone="muted" align="center" className="p-4">
            {runningShifts.length > 0 ? t('roster.noOtherShift') : emptyText}
          </Text>
        )}
      </RowCard>
    </>
  );
}
