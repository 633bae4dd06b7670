import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Slot } from '@tanawub/shared/roster';
import type { Swap, SwapSide } from '@tanawub/shared/swaps';
import { useDateFormatter } from '@/hooks/time';
import { joinWithDots } from '@/lib/names';
import { SwapHeader } from './swap-header';

interface Props {
  swap: Swap;
  side: SwapSide;
  onOpen: () => void;
}

export function ClosedSwapRow({ swap, side: { gives, takes, otherName }, onOpen }: Props) {
  const { t } = useTranslation();
  const formatter = useDateFormatter();
  const formatDay = ({ date }: Slot) => formatter.day(date, 'dayMonth').replaceAll(' ', '\u00A0');

  function formatShifts(): string {
    const day = formatDay(swap.fromShift);
    if (swap.status !== 'accepted') {
      return swap.toShift
        ? t('swaps.dayForDay', { day, other: formatDay(swap.toShift) })
        : t('swaps.shiftOn', { day });
    }
    if (gives && takes)
      return t('swaps.gaveAndTook', { gave: formatDay(gives), took: formatDay(takes) });
    return t(gives ? 'swaps.gaveDay' : 'swaps.tookDay', { day });
  }

  return (
    <View testID="swap">
      <SwapHeader
        name={otherName}
        detail={joinWithDots(formatShifts(), swap.expiryReason && t(`swaps.${swap.expiryReason}`))}
        status={swap.status}
        onPress={onOpen}
      />
    </View>
  );
}
