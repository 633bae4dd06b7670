import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface Props {
  title: string;
  aside?: string;
  asideIcon?: IconName;
  /** Has no space above it. */
  first?: boolean;
  children?: ReactNode;
}

/** A gold eyebrow, and what stands under it. */
export function Section({ title, aside, asideIcon, first, children }: Props) {
  return (
    <View>
      <View
        className={`flex-row flex-wrap items-center justify-between gap-x-3 pb-2 ${first ? 'pt-1' : 'pt-5'}`}
      >
        <Text role="heading" aria-level={2} variant="eyebrow" tone="accentText" className="shrink">
          {title}
        </Text>
        {aside ? (
          <View className="shrink flex-row items-center gap-1">
            {asideIcon && <Icon name={asideIcon} size={12} tone="muted" />}
            <Text variant="caption" tone="muted" className="shrink">
              {aside}
            </Text>
          </View>
        ) : null}
      </View>
      {children}
    </View>
  );
}
