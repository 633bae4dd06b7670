import { View } from 'react-native';
import { Avatar } from '../ui/avatar';
import { Card } from '../ui/card';
import { Text } from '../ui/text';

/** Who a screen is about. */
export function PersonCard({ name, lines }: { name: string; lines: string[] }) {
  return (
    <Card className="flex-row items-center gap-3 p-4">
      <Avatar name={name} kind="large" />
      <View className="flex-1">
        <Text variant="headline">{name}</Text>
        {lines.map((line) => (
          <Text key={line} variant="small" tone="muted">
            {line}
          </Text>
        ))}
      </View>
    </Card>
  );
}
