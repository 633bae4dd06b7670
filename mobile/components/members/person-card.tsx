import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '../ui/avatar';
import { RowCard } from '../ui/card';
import { Text } from '../ui/text';

interface Props {
  name: string;
  lines: string[];
  /** A button after the name. It moves below the name when both do not fit. */
  action?: ReactNode;
  /** Rows below the name. */
  children?: ReactNode;
}

/** Who a screen is about. */
export function PersonCard({ name, lines, action, children }: Props) {
  return (
    <RowCard>
      <View className="flex-row items-center gap-3 py-4 pe-3 ps-4">
        <Avatar name={name} kind="large" />
        <View className="flex-1 flex-row flex-wrap items-center gap-2">
          <View className="grow basis-36">
            <Text variant="headline">{name}</Text>
            {lines.map((line) => (
              <Text key={line} variant="small" tone="muted">
                {line}
              </Text>
            ))}
          </View>
          {action}
        </View>
      </View>
      {children}
    </RowCard>
  );
}
