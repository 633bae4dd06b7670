import { clsx } from 'clsx';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { groupBy } from '@tanawub/shared/collections';
import { getMonthTotals, type MonthTotals } from '@tanawub/shared/month-totals';
import { HOUR } from '@tanawub/shared/time';
import { useLook } from '@/hooks/look';
import { useDateFormatter } from '@/hooks/time';
import { useWeekendDays } from '@/hooks/weekend-days';
import { joinWithDots } from '@/lib/names';
import type { RosterIndex } from '@/lib/roster';
import { CardSlice } from '../ui/card';
import { CountTiles } from '../ui/count-tiles';
import { List } from '../ui/list';
import { Bar } from '../ui/progress';
import { Section } from '../ui/section';
import { EmptyState } from '../ui/states';
import { Text } from '../ui/text';
import { Touch } from '../ui/touch';

const COLUMNS = [
  { key: 'shiftCount', labelKey: 'manageShifts.shifts', className: 'w-11' },
  { key: 'duration', labelKey: 'manageShifts.hours', className: 'w-12' },
  { key: 'nightCount', labelKey: 'manageShifts.nights', className: 'w-11' },
  { key: 'weekendCount', labelKey: 'manageShifts.weekend', className: 'w-14' },
] as const;

/** Below this width, the figures wrap under the name. */
const MIN_NAME_WIDTH = 110;

function computeTotals(roster: RosterIndex, month: string, weekendDays: number[]) {
  const shiftsByAssignee = groupBy(roster.service, (shift) => shift.assigneeId);
  const rows = roster.members.map((member) => ({
    ...member,
    ...getMonthTotals(shiftsByAssignee.get(member.id) ?? [], month, weekendDays),
  }));
  return {
    groupTotals: getMonthTotals(roster.service, month, weekendDays),
    rows: rows.filter((row) => !row.isVisitor || row.shiftCount > 0),
  };
}

function TableRow({ label, children }: { label: ReactNode; children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-1 pe-2 ps-4">
      <View className="grow gap-1" style={{ flexBasis: MIN_NAME_WIDTH * fontScale }}>
        {label}
      </View>
      <View className="flex-row items-center">{children}</View>
    </View>
  );
}

interface HeaderProps {
  sortKey: keyof MonthTotals;
  onSort: (key: keyof MonthTotals) => void;
}

function TableHeader({ sortKey, onSort }: HeaderProps) {
  const { t } = useTranslation();
  return (
    <View className="rounded-t-card border border-border bg-fill">
      <TableRow
        label={
          <Text variant="tab" tone="muted" className="py-1.5">
            {t('members.member')}
          </Text>
        }
      >
        {COLUMNS.map(({ key, labelKey, className }) => (
          <Touch
            key={key}
            role="radio"
            aria-checked={key === sortKey}
            aria-label={t('manageShifts.sortBy', { column: t(labelKey) })}
            onPress={() => onSort(key)}
            className={clsx(
              'min-h-11 justify-center border-b-2',
              key === sortKey ? 'border-primary-text' : 'border-transparent',
              className,
            )}
          >
            <Text
              variant="tab"
              weight={key === sortKey ? 'bold' : 'medium'}
              tone={key === sortKey ? 'primaryText' : 'muted'}
              align="center"
            >
              {t(labelKey)}
            </Text>
          </Touch>
        ))}
      </TableRow>
    </View>
  );
}

interface Props {
  roster: RosterIndex;
  month: string;
  onRefresh: () => Promise<unknown>;
}

/** The totals of a group's shifts in `month`, then those of each member, highest first. */
export function TotalsTable({ roster, month, onRefresh }: Props) {
  const { t } = useTranslation();
  const formatter = useDateFormatter();
  const decimalSeparator = useLook().locale === 'fr' ? ',' : '.';
  const weekendDays = useWeekendDays();
  const [sortKey, setSortKey] = useState<keyof MonthTotals>('duration');
  const { groupTotals, rows } = useMemo(
    () => computeTotals(roster, month, weekendDays),
    [roster, month, weekendDays],
  );
  if (groupTotals.shiftCount === 0)
    return (
      <EmptyState
        icon="calendar-outline"
        title={t('manageShifts.emptyMonth')}
        text={t('manageShifts.emptyMonthText')}
      />
    );

  const maximum = Math.max(1, ...rows.map((row) => row[sortKey]));
  // After a rotation, `rows` also has the newcomers, who were not in the group in `month`.
  const assigneeCount = rows.filter((row) => row.shiftCount > 0).length;
  const averageHours = Math.round(groupTotals.duration / HOUR / assigneeCount);

  function formatValue(totals: MonthTotals, key: keyof MonthTotals): string {
    const value = key === 'duration' ? Number((totals.duration / HOUR).toFixed(2)) : totals[key];
    return String(value).replace('.', decimalSeparator);
  }

  function renderRow(row: (typeof rows)[number], index: number) {
    const status = row.memberStatus && t(`members.${row.memberStatus}Short`);
    const name = joinWithDots(row.fullName, row.memberNumber ?? status);
    const figures = COLUMNS.map(({ key, labelKey }) => `${t(labelKey)} ${formatValue(row, key)}`);
    const label = (
      <>
        <Text weight="medium">{name}</Text>
        <Bar share={row[sortKey] / maximum} />
      </>
    );
    return (
      <CardSlice first={false} last={index === rows.length - 1}>
        <View
          accessible
          role="group"
          aria-label={joinWithDots(name, ...figures)}
          testID="totals-row"
          className="py-2.5"
        >
          <TableRow label={label}>
            {COLUMNS.map(({ key, className }) => (
              <Text
                key={key}
                weight={key === sortKey ? 'bold' : 'regular'}
                align="center"
                direction="ltr"
                maxFontSizeMultiplier={1.3}
                className={className}
              >
                {formatValue(row, key)}
              </Text>
            ))}
          </TableRow>
        </View>
      </CardSlice>
    );
  }

  const header = (
    <>
      <CountTiles
        tiles={COLUMNS.map(({ key, labelKey }) => ({
          label: t(labelKey),
          count: groupTotals[key],
          text: formatValue(groupTotals, key),
          tone: 'text',
        }))}
      />
      <Section
        title={t('register.memberCount', { count: rows.length })}
        aside={t('manageShifts.average', { length: formatter.length(averageHours * HOUR) })}
      >
        <TableHeader sortKey={sortKey} onSort={setSortKey} />
      </Section>
    </>
  );
  const sortedRows = [...rows].sort((a, b) => b[sortKey] - a[sortKey]);
  return <List items={sortedRows} draw={renderRow} header={header} onRefresh={onRefresh} />;
}
