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
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touch } from './touch';

/** The month's weeks from Monday to Sunday, with the days of its neighbours that fill them. */
function weeksOf(month: string): string[][] {
  const first = `${month}-01`;
  const monday = getMonday(first);
  const days = Array.from({ length: 42 }, (_, index) => plusDays(monday, index));
  return [...chunks(days, 7)].filter((week) => week.some((day) => getMonth(day) === month));
}

interface DayMark {
  icon: IconName;
  label: string;
}

interface CellProps {
  day: string;
  today: string;
  selected: boolean;
  mark?: DayMark;
  onPress: () => void;
}

function DayCell({ day, today, selected, mark, onPress }: CellProps) {
  const words = useDateFormatter();
  let [ground, tone]: [string, Tone] = ['bg-surface', day < today ? 'muted' : 'text'];
  if (mark) [ground, tone] = ['bg-primary-soft', 'primaryText'];
  if (selected) [ground, tone] = ['bg-primary', 'onPrimary'];

  return (
    <Touch
      role="radio"
      aria-checked={selected}
      aria-label={joinWithDots(words.day(day, 'heading'), mark?.label)}
      onPress={onPress}
      className="p-0.5"
    >
      <View
        className={clsx(
          'min-h-11 items-center rounded-tile border-2',
          ground,
          day === today ? 'border-accent' : 'border-transparent',
        )}
      >
        <Text
          weight={mark || selected ? 'bold' : 'regular'}
          tone={tone}
          direction="ltr"
          maxFontSizeMultiplier={1.4}
        >
          {Number(day.slice(8))}
        </Text>
        {mark && <Icon name={mark.icon} size={13} tone={tone} />}
      </View>
    </Touch>
  );
}

interface Props {
  month: string;
  onMonth: (month: string) => void;
  selected?: string;
  onSelect: (day: string) => void;
  markOf?: (day: string) => DayMark | undefined;
  legend?: ReactNode;
}

export function MonthGrid({ month, onMonth, selected, onSelect, markOf, legend }: Props) {
  const { t } = useTranslation();
  const words = useDateFormatter();
  const today = useToday();
  const weeks = weeksOf(month);

  return (
    <Card>
      <View className="flex-row items-center pe-1 ps-4 pt-1">
        <Text role="heading" aria-level={2} variant="headline" className="flex-1">
          {words.day(month, 'month')}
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
              {words.day(day, 'weekdayInitials')}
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
                    selected={day === selected}
                    mark={markOf?.(day)}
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
          {legend}
        </>
      ) : null}
    </Card>
  );
}
