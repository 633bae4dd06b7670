import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ShiftSnapshot } from '@tanawub/shared/notifications';
import { Hours } from '../roster/hours';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

export const DetailLine = ({ children }: { children: ReactNode }) => (
  <Text variant="small" tone="muted" className="shrink">
    {children}
  </Text>
);

/** Renders `before → after`, or the value once if the two are equal. */
export function ComparisonLine({ before, after }: { before: string; after: string }) {
  if (before === after) return <DetailLine>{after}</DetailLine>;
  return (
    <View className="flex-row flex-wrap items-center gap-x-1.5">
      <DetailLine>{before}</DetailLine>
      <Icon name="arrow-forward" size={12} tone="muted" />
      <Text variant="small" weight="bold" className="shrink">
        {after}
      </Text>
    </View>
  );
}

/** Renders the hours and location of `shift`, after `prefix` if it is given. */
export function ShiftLine({ shift, prefix }: { shift: ShiftSnapshot; prefix?: string }) {
  return (
    <DetailLine>
      {prefix && `${prefix} · `}
      <Hours of={shift} variant="small" weight="regular" tone="muted" />
      {` · ${shift.location}`}
    </DetailLine>
  );
}
