import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Slot } from '@tanawub/shared/roster';
import type { SwapSide } from '@tanawub/shared/swaps';
import { useDateFormatter } from '@/hooks/time';
import { Hours } from '../roster/hours';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

interface PanelProps {
  way: 'give' | 'take';
  shift: Slot;
  /** Has the whole width, so hours and place stand beside the date. */
  wide?: boolean;
  className?: string;
}

export function ShiftPanel({ way, shift, wide, className }: PanelProps) {
  const { t } = useTranslation();
  const words = useDateFormatter();
  const tone = way === 'give' ? 'muted' : 'primaryText';
  return (
    <View
      className={clsx(
        'px-3 py-2.5',
        wide && 'flex-row items-center justify-between gap-3',
        className,
      )}
    >
      <View className="shrink">
        <View className="flex-row items-center gap-1 pb-0.5">
          <Icon name={way === 'give' ? 'arrow-up' : 'arrow-down'} size={12} tone={tone} />
          <Text variant="eyebrow" tone={tone} className="shrink">
            {t(`swaps.${way}`)}
          </Text>
        </View>
        <Text weight="bold">{words.day(shift.date, 'short')}</Text>
      </View>
      <View className={wide ? 'max-w-[60%] items-end' : 'items-start'}>
        <Hours of={shift} variant="small" className="max-w-full" />
        <Text variant="small" tone="muted" align={wide ? 'end' : 'start'} className="max-w-full">
          {shift.location}
        </Text>
      </View>
    </View>
  );
}

/** What the reader gives and takes. */
export function Exchange({ side: { gives, takes } }: { side: SwapSide }) {
  return (
    <View className="flex-row gap-2">
      {gives && (
        <ShiftPanel
          way="give"
          shift={gives}
          wide={!takes}
          className="flex-1 rounded-tile bg-fill"
        />
      )}
      {takes && (
        <ShiftPanel
          way="take"
          shift={takes}
          wide={!gives}
          className="flex-1 rounded-tile bg-primary-soft"
        />
      )}
    </View>
  );
}
