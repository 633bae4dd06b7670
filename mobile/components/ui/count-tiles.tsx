import { View } from 'react-native';
import type { Tone } from '@/constants/palette';
import { Card } from './card';
import { Text } from './text';

interface Props {
  /** `text` is shown in place of `count`. */
  tiles: { label: string; count: number; text?: string; tone: Tone }[];
}

/** A row of figures, each above its label. A zero is muted. */
export function CountTiles({ tiles }: Props) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {tiles.map(({ label, count, text, tone }) => (
        <Card key={label} accessible className="min-w-16 grow items-center px-1 py-2">
          <Text variant="title" direction="ltr" tone={count > 0 ? tone : 'muted'}>
            {text ?? count}
          </Text>
          <Text variant="caption" tone="muted">
            {label}
          </Text>
        </Card>
      ))}
    </View>
  );
}
