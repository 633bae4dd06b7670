import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { NotedShift } from '@tanawub/shared/roster';
import { useNote } from '@/hooks/roster';
import { IconTile } from '../ui/avatar';
import { Chip } from '../ui/chip';
import { Chevron } from '../ui/icon';
import { Passage, Text } from '../ui/text';
import { Touch } from '../ui/touch';
import { Hours } from './hours';

/** Previews the note of a shift that the day's list does not have. */
export function NotedShiftRow({ shift, onPress }: { shift: NotedShift; onPress: () => void }) {
  const { t } = useTranslation();
  const note = useNote(shift.id);
  return (
    <Touch onPress={onPress} className="min-h-14 flex-row items-center gap-3 py-2 pe-3 ps-4">
      <IconTile icon="document-text-outline" tint="neutral" />
      <View className="flex-1 items-start">
        <View className="flex-row flex-wrap items-center gap-x-2 self-stretch">
          <Hours of={shift} />
          {shift.cancelled && <Chip tint="neutral" label={t('roster.shiftCancelled')} />}
        </View>
        <Text variant="small" tone="muted">
          {shift.location}
        </Text>
        <Passage variant="small" numberOfLines={2}>
          {note?.text ?? ''}
        </Passage>
      </View>
      <Chevron />
    </Touch>
  );
}
