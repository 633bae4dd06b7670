import { clsx } from 'clsx';
import { View } from 'react-native';
import type { Tone } from '@/constants/palette';
import { tints, type Tint } from './chip';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touch } from './touch';

interface NoticeProps {
  text: string;
  tint?: Tint;
  icon?: IconName;
  onPress?: () => void;
  className?: string;
}

/** A warning or a failure, in a tinted box. */
export function Notice({
  text,
  tint = 'gold',
  icon = 'alert-circle',
  onPress,
  className,
}: NoticeProps) {
  const [ground, tone] = tints[tint];
  const layout = clsx('flex-row items-center gap-2 rounded-tile px-3 py-2', ground, className);
  const content = (
    <>
      <Icon name={icon} size={16} tone={tone} />
      <Text variant="small" weight="medium" tone={tone} className="flex-1">
        {text}
      </Text>
    </>
  );
  return onPress ? (
    <Touch onPress={onPress} className={clsx(layout, 'min-h-11')}>
      {content}
      <Icon name="chevron-forward" size={16} tone={tone} />
    </Touch>
  ) : (
    <View role={tint === 'red' ? 'alert' : undefined} className={layout}>
      {content}
    </View>
  );
}

interface HintProps {
  text: string;
  icon?: IconName;
  tone?: Tone;
  className?: string;
}

/** A quiet line with an icon, such as the reason why a button is disabled. */
export function Hint({
  text,
  icon = 'information-circle-outline',
  tone = 'muted',
  className,
}: HintProps) {
  return (
    <View className={clsx('shrink flex-row items-center gap-1.5', className)}>
      <Icon name={icon} size={15} tone={tone} />
      <Text variant="small" tone={tone} className="shrink">
        {text}
      </Text>
    </View>
  );
}

/** Explains why the footer button below it is disabled. */
export function DisabledReason({ text }: { text: string }) {
  return <Hint text={text} icon="alert-circle" tone="accentText" className="justify-center" />;
}
