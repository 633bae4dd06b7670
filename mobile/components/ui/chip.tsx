import { clsx } from 'clsx';
import { View } from 'react-native';
import type { Tone } from '@/constants/palette';
import { Icon, type IconName } from './icon';
import { Text } from './text';

/** A soft ground and the text colour that goes on it. */
export const tints = {
  gold: ['bg-accent-soft', 'accentText'],
  green: ['bg-primary-soft', 'primaryText'],
  red: ['bg-danger-soft', 'danger'],
  neutral: ['bg-fill', 'muted'],
  raised: ['bg-surface', 'primaryText'],
  hero: ['bg-hero-raised', 'onHero'],
} satisfies Record<string, [string, Tone]>;

export type Tint = keyof typeof tints;

export function Chip({ label, tint, icon }: { label: string; tint: Tint; icon?: IconName }) {
  const [ground, tone] = tints[tint];
  return (
    <View className={clsx('min-h-6 flex-row items-center gap-1 rounded-chip px-2', ground)}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text variant="caption" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}

const badges = {
  gold: ['bg-hero-gold', 'hero'],
  light: ['bg-on-primary', 'hero'],
  quiet: ['bg-bg', 'muted'],
} satisfies Record<string, [string, Tone]>;

/** A count in a disc. Zero draws nothing. */
export function Badge({ count, kind = 'gold' }: { count?: number; kind?: keyof typeof badges }) {
  if (!count) return null;
  const [ground, tone] = badges[kind];
  return (
    <View className={clsx('min-h-5 min-w-5 items-center justify-center rounded-full px-1', ground)}>
      <Text variant="tab" weight="bold" tone={tone} direction="ltr">
        {count}
      </Text>
    </View>
  );
}
