import { clsx } from 'clsx';
import { View } from 'react-native';
import type { Tone } from '@/constants/palette';
import { getInitials } from '@/lib/names';
import { tints, type Tint } from './chip';
import { Icon, type IconName } from './icon';
import { Text } from './text';

const kinds = {
  plain: ['h-9 w-9 bg-fill', 'muted'],
  marked: ['h-9 w-9 bg-primary', 'onPrimary'],
  large: ['h-[52px] w-[52px] bg-hero', 'heroGold'],
} satisfies Record<string, [string, Tone]>;

export function Avatar({ name, kind = 'plain' }: { name: string; kind?: keyof typeof kinds }) {
  const [shape, tone] = kinds[kind];
  return (
    <View aria-hidden className={clsx('items-center justify-center rounded-full', shape)}>
      <Text
        variant={kind === 'large' ? 'headline' : 'caption'}
        weight="bold"
        tone={tone}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

export function IconTile({ icon, tint = 'green' }: { icon: IconName; tint?: Tint }) {
  const [background, tone] = tints[tint];
  return (
    <View className={clsx('h-9 w-9 items-center justify-center rounded-tile', background)}>
      <Icon name={icon} tone={tone} />
    </View>
  );
}
