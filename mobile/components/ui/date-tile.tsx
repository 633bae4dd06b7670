import { clsx } from 'clsx';
import { View } from 'react-native';
import { useDateFormatter } from '@/hooks/time';
import { Text } from './text';

/** The weekday and the day of the month of `date`. */
export function DateTile({ date, highlighted }: { date: string; highlighted?: boolean }) {
  return (
    <View
      className={clsx(
        'min-w-[52px] items-center rounded-tile px-1.5 py-2',
        highlighted ? 'bg-primary-soft' : 'bg-fill',
      )}
    >
      <Text variant="eyebrow" tone="muted">
        {useDateFormatter().day(date, 'weekday')}
      </Text>
      <Text variant="title" direction="ltr">
        {Number(date.slice(8))}
      </Text>
    </View>
  );
}
