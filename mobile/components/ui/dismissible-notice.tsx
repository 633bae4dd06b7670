import { clsx } from 'clsx';
import { View } from 'react-native';
import { tints, type Tint } from './chip';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touch } from './touch';

interface Props {
  text: string;
  tint?: Tint;
  icon?: IconName;
  actionLabel: string;
  onPress: () => unknown;
  /** The accessibility label of the close button. */
  dismissLabel: string;
  onDismiss: () => unknown;
}

/** A notice with one action and a close button. */
export function DismissibleNotice({
  text,
  tint = 'gold',
  icon = 'alert-circle',
  actionLabel,
  onPress,
  dismissLabel,
  onDismiss,
}: Props) {
  const [background, tone] = tints[tint];
  return (
    <View className={clsx('flex-row items-center rounded-control', background)}>
      <Touch onPress={onPress} className="min-h-11 flex-1 flex-row items-center gap-2 px-3 py-1.5">
        <Icon name={icon} size={16} tone={tone} />
        <Text variant="small" weight="medium" tone={tone} className="flex-1">
          {text}
        </Text>
        <Text variant="small" weight="bold" tone={tone}>
          {actionLabel}
        </Text>
      </Touch>
      <View className="h-5 w-px bg-control opacity-40" />
      <Touch
        aria-label={dismissLabel}
        onPress={onDismiss}
        className="h-11 w-11 items-center justify-center"
      >
        <Icon name="close" tone={tone} />
      </Touch>
    </View>
  );
}
