import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ActivitySeat } from '@tanawub/shared/activities';
import { readIn } from '@tanawub/shared/localized';
import { leftToRight } from '@tanawub/shared/spelling';
import { useLook } from '@/hooks/look';
import { joinWithDots } from '@/lib/names';
import { embedText } from '@/lib/text-direction';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

/** Says, in the scan result's fixed colours, whether the holder has a seat in each activity. */
export function ScannedSeats({ seats }: { seats: ActivitySeat[] }) {
  const { t } = useTranslation();
  const { locale, direction } = useLook();
  return seats.map(({ id, title, time, registered }) => {
    const tone = registered ? 'valid' : 'invalid';
    return (
      <View
        key={id}
        testID="scanned-seat"
        className={clsx(
          'mb-3 flex-row items-center gap-3 rounded-control border-2 px-3 py-2',
          registered ? 'border-valid' : 'border-invalid',
        )}
      >
        <Icon name={registered ? 'checkmark-circle' : 'close-circle'} size={28} tone={tone} />
        <View className="flex-1">
          <Text weight="bold" tone={tone}>
            {t(registered ? 'activities.holderRegistered' : 'activities.holderNotRegistered')}
          </Text>
          <Text variant="small" tone="inkMuted">
            {joinWithDots(embedText(readIn(title, locale), direction), leftToRight(time))}
          </Text>
        </View>
      </View>
    );
  });
}
