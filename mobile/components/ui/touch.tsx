import { clsx } from 'clsx';
import { Pressable, type PressableProps } from 'react-native';
import { triggerTapHaptic } from '@/lib/feedback';

export interface TouchProps extends Omit<PressableProps, 'onPress'> {
  onPress?: () => unknown;
  /** A button shrinks and gives a haptic; a row fades. */
  feel?: 'button' | 'row';
}

export function Touch({ feel = 'row', role = 'button', className, onPress, ...props }: TouchProps) {
  return (
    <Pressable
      {...props}
      role={role}
      className={clsx(feel === 'button' ? 'active:scale-[0.97]' : 'active:opacity-70', className)}
      onPress={() => {
        if (feel === 'button') triggerTapHaptic();
        onPress?.();
      }}
    />
  );
}
