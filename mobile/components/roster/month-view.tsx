import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { groupBy } from '@tanawub/shared/collections';
import type { RosterFilter } from '@tanawub/shared/roster';
import { hoursText } from '@tanawub/shared/shift-rules';
import { useDaySelection, useMonthRoster } from '@/hooks/month';
import { useNotedShifts } from '@/hooks/roster';
import { joinWithDots } from '@/lib/names';
import { countAssignees } from '@/lib/roster';
import { RowCard } from '../ui/card';
import { LegendItem, MonthGrid, type DayMark } from '../ui/month-grid';
import { Scroll } from '../ui/page';
import { Section } from '../ui/section';
import { Loaded } from '../ui/states';
import { DayShifts } from './day-shifts';
import { getPeriodIcon } from './hours';
import { MonthSummary } from './month-summary';
import { NotedShiftRow } from './noted-shift-row';
import { ServiceRow } from './shift-rows';
import { StaleRosterNotice } from './stale-roster-notice';

interface Props {
  memberId: string;
  /** Set for a group other than the one that the member is registered in. */
  groupId?: string;
  onlyOwn: boolean;
  onOpen: (shift: { id: string }, filter: RosterFilter) => void;
}

/** A member's month grid, above the shifts of the selected day. */
export function MonthView({ memberId, groupId, onlyOwn, onOpen }: Props) {
  const { t } = useTranslation();
  const selection = useDaySelection();
  const { filter, query } = useMonthRoster(groupId, selection.month);
  const notedShifts = useNotedShifts();
  const listedShifts = onlyOwn ? query.data?.getMemberShifts(memberId) : query.data?.service;
  const shiftsByDate = useMemo(
    () => groupBy(listedShifts ?? [], (shift) => shift.date),
    [listedShifts],
  );

  const getShifts = (day: string) => shiftsByDate.get(day) ?? [];
  const formatOnDuty = (day: string) =>
    onlyOwn ? undefined : t('roster.onDutyCount', { count: countAssignees(getShifts(day)) });
  const getUnlistedNotedShifts = (day: string) =>
    notedShifts.filter(
      ({ id, date }) => date === day && !getShifts(day).some((shift) => shift.id === id),
    );

  function getMark(day: string): DayMark {
    const ownShifts = getShifts(day).filter((shift) => shift.assigneeId === memberId);
    const hasNote = getUnlistedNotedShifts(day).length > 0;
    return {
      label: joinWithDots(
        ...ownShifts.map(hoursText),
        formatOnDuty(day),
        hasNote && t('roster.note'),
      ),
      tint: ownShifts.length > 0 ? 'green' : undefined,
      icons: ownShifts.map(getPeriodIcon).concat(hasNote ? ['document-text-outline'] : []),
      count: onlyOwn
        ? undefined
        : { value: countAssignees(getShifts(day)), icon: 'person-outline' },
    };
  }

  const legend = (
    <>
      {!onlyOwn && <LegendItem icon="person-outline" tone="muted" label={t('roster.onDuty')} />}
      <LegendItem icon="sunny" tone="primaryText" label={t('roster.myDays')} />
      <LegendItem icon="moon" tone="primaryText" label={t('roster.myNights')} />
    </>
  );
  const selectedNotedShifts = getUnlistedNotedShifts(selection.selected);

  return (
    <Scroll>
      {filter.month && <StaleRosterNotice query={query} className="mb-3" />}
      <MonthGrid {...selection} getMark={listedShifts && getMark} legend={legend} />
      <Loaded query={query} className="mt-4">
        {(roster) => (
          <>
            {onlyOwn && (
              <MonthSummary shifts={roster.getMemberShifts(memberId)} month={selection.month} />
            )}
            <DayShifts
              day={selection.selected}
              shiftsByDate={shiftsByDate}
              aside={formatOnDuty(selection.selected)}
              emptyText={t(onlyOwn ? 'roster.dayOff' : 'roster.emptyDay')}
              renderRows={(shifts) =>
                shifts.map((shift) => (
                  <ServiceRow
                    key={shift.id}
                    shift={shift}
                    roster={roster}
                    onOpen={() => onOpen(shift, filter)}
                  />
                ))
              }
            />
            {selectedNotedShifts.length > 0 && (
              <Section
                title={t('roster.otherNotes')}
                aside={t('roster.onlyYou')}
                asideIcon="lock-closed"
              >
                <RowCard>
                  {selectedNotedShifts.map((shift) => (
                    <NotedShiftRow
                      key={shift.id}
                      shift={shift}
                      onPress={() => onOpen(shift, filter)}
                    />
                  ))}
                </RowCard>
              </Section>
            )}
          </>
        )}
      </Loaded>
    </Scroll>
  );
}
