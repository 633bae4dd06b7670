import { clsx } from 'clsx';
import { View } from 'react-native';
import { useLook } from '@/hooks/look';
import { useDateFormatter } from '@/hooks/time';
import { Text } from '../ui/text';

/** The weekday and day number at the start of a shift row, with the divider after them. */
export function DateBlock({ date }: { date: string }) {
  const dateFormatter = useDateFormatter();
  const isArabic = useLook().locale === 'ar';
  return (
    <>
      <View className={clsx('items-center', isArabic ? 'min-w-14' : 'min-w-12')}>
        <Text variant="eyebrow" tone="muted">
          {dateFormatter.day(date, 'weekday')}
        </Text>
        <Text variant="title" direction="ltr">
          {Number(date.slice(8))}
        </Text>
      </View>
      <View className="me-1 h-9 w-px bg-border" />
    </>
  );
}
