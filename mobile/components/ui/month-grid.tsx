import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { chunks } from '@tanawub/shared/collections';
import { getMonday, getMonth, plusDays, plusMonths } from '@tanawub/shared/time';
import type { Tone } from '@/constants/palette';
import { useDateFormatter, useToday } from '@/hooks/time';
import { joinWithDots } from '@/lib/names';
import { IconButton } from './button';
import { Card, Divider } from './card';
import { tints, type Tint } from './chip';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touch } from './touch';

/** Returns the weeks of `month` from Monday to Sunday, padded with days of the adjacent months. */
function getWeeks(month: string): string[][] {
  const monday = getMonday(`${month}-01`);
  const days = Array.from({ length: 42 }, (_, index) => plusDays(monday, index));
  return [...chunks(days, 7)].filter((week) => week.some((day) => getMonth(day) === month));
}

export interface DayMark {
  /** What a screen reader says after the date. */
  label: string;
  tint?: Tint;
  /** Gives a day without a `tint` a faint background. */
  isFilled?: boolean;
  icons?: IconName[];
  /** Rendered under the day's number, which moves `icons` beside it. */
  count?: { value: number; icon?: IconName };
}

interface CellProps {
  day: string;
  today: string;
  isSelected: boolean;
  mark?: DayMark;
  onPress: () => void;
}

function getCellColors({ day, today, isSelected, mark }: CellProps): [string, Tone] {
  if (isSelected) return ['bg-primary', 'onPrimary'];
  if (mark?.tint) return tints[mark.tint];
  return [mark?.isFilled ? 'bg-bg' : 'bg-surface', day < today ? 'muted' : 'text'];
}

function DayCell(props: CellProps) {
  const { day, today, isSelected, mark, onPress } = props;
  const formatter = useDateFormatter();
  const [background, tone] = getCellColors(props);
  const isEmphasized = isSelected || mark?.tint !== undefined;
  const countTone = isEmphasized ? tone : 'muted';
  const icons = mark?.icons?.map((name, index) => (
    <Icon key={index} name={name} size={12} tone={tone} />
  ));

  return (
    <Touch
      role="radio"
      aria-checked={isSelected}
      aria-label={joinWithDots(formatter.day(day, 'heading'), mark?.label)}
      onPress={onPress}
      className="grow p-0.5"
    >
      <View
        className={clsx(
          'min-h-11 grow items-center rounded-tile border-2',
          background,
          day === today ? 'border-accent' : 'border-transparent',
        )}
      >
        <View className="flex-row flex-wrap items-center justify-center gap-x-px">
          <Text
            weight={isEmphasized ? 'bold' : 'regular'}
            tone={tone}
            direction="ltr"
            maxFontSizeMultiplier={1.4}
          >
            {Number(day.slice(8))}
          </Text>
          {mark?.count && icons}
        </View>
        <View className="flex-row flex-wrap items-center justify-center gap-x-0.5">
          {mark?.count?.icon && <Icon name={mark.count.icon} size={11} tone={countTone} />}
          {mark?.count ? (
            <Text variant="caption" tone={countTone} direction="ltr" maxFontSizeMultiplier={1.4}>
              {mark.count.value}
            </Text>
          ) : (
            icons
          )}
        </View>
      </View>
    </Touch>
  );
}

interface MonthStepperProps {
  month: string;
  onMonth: (month: string) => void;
}

/** The name of `month`, with buttons for the previous and the next one. */
export function MonthStepper({ month, onMonth }: MonthStepperProps) {
  const { t } = useTranslation();
  const formatter = useDateFormatter();
  return (
    <View className="flex-row items-center py-0.5 pe-1 ps-4">
      <Text role="heading" aria-level={2} variant="headline" className="flex-1">
        {formatter.day(month, 'month')}
      </Text>
      <IconButton
        icon="chevron-back"
        tone="primaryText"
        label={t('common.previousMonth')}
        onPress={() => onMonth(plusMonths(month, -1))}
      />
      <IconButton
        icon="chevron-forward"
        tone="primaryText"
        label={t('common.nextMonth')}
        onPress={() => onMonth(plusMonths(month, 1))}
      />
    </View>
  );
}

interface LegendItemProps {
  label: string;
  tone: Tone;
  icon?: IconName;
  /** An example of a cell's count, shown if there is no `icon`. */
  count?: number;
}

export function LegendItem({ label, tone, icon, count }: LegendItemProps) {
  return (
    <View className="flex-row items-center gap-1">
      {icon ? (
        <Icon name={icon} size={13} tone={tone} />
      ) : (
        <Text variant="caption" weight="bold" tone={tone}>
          {count}
        </Text>
      )}
      <Text variant="caption" tone="muted">
        {label}
      </Text>
    </View>
  );
}

interface Props extends MonthStepperProps {
  selected?: string;
  onSelect: (day: string) => void;
  getMark?: (day: string) => DayMark | undefined;
  /** LegendItems for the marks. The one for today is appended. */
  legend?: ReactNode;
}

export function MonthGrid({ month, onMonth, selected, onSelect, getMark, legend }: Props) {
  const { t } = useTranslation();
  const formatter = useDateFormatter();
  const today = useToday();
  const weeks = getWeeks(month);

  return (
    <Card>
      <MonthStepper month={month} onMonth={onMonth} />
      <View className="px-1.5 pb-1.5">
        <View aria-hidden className="flex-row pb-1">
          {weeks[0]?.map((day) => (
            <Text
              key={day}
              variant="caption"
              tone="muted"
              align="center"
              className="flex-1"
              maxFontSizeMultiplier={1.3}
            >
              {formatter.day(day, 'weekdayInitials')}
            </Text>
          ))}
        </View>
        {weeks.map((week) => (
          <View key={week[0]} className="flex-row">
            {week.map((day) => (
              <View key={day} className="flex-1">
                {getMonth(day) === month && (
                  <DayCell
                    day={day}
                    today={today}
                    isSelected={day === selected}
                    mark={getMark?.(day)}
                    onPress={() => onSelect(day)}
                  />
                )}
              </View>
            ))}
          </View>
        ))}
      </View>
      {legend ? (
        <>
          <Divider />
          <View className="flex-row flex-wrap justify-center gap-x-3 gap-y-1 px-2 py-2">
            {legend}
            <LegendItem icon="square-outline" tone="accentText" label={t('common.today')} />
          </View>
        </>
      ) : null}
    </Card>
  );
}
