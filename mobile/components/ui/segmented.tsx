import { clsx } from 'clsx';
import { View } from 'react-native';
import { Badge } from './chip';
import { Text } from './text';
import { Touch } from './touch';

interface Props<Value> {
  options: { value: Value; label: string; count?: number }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** Names the setting that it chooses. Without one, its segments are tabs that switch a view. */
  label?: string;
  className?: string;
}

export function Segmented<Value>({ options, value, onChange, label, className }: Props<Value>) {
  return (
    <View
      role={label ? 'radiogroup' : 'tablist'}
      aria-label={label}
      className={clsx('flex-row rounded-control bg-track', className)}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touch
            key={option.label}
            feel="button"
            {...(label
              ? { role: 'radio', 'aria-checked': chosen }
              : { role: 'tab', 'aria-selected': chosen })}
            onPress={() => onChange(option.value)}
            className={clsx(
              'min-h-11 min-w-11 p-[3px]',
              options.length > 2 ? 'flex-auto' : 'flex-1',
            )}
          >
            <View
              className={clsx(
                'grow flex-row items-center justify-center gap-1.5 rounded-tile px-1',
                chosen ? 'bg-primary' : 'bg-track',
              )}
            >
              <Text
                weight="medium"
                tone={chosen ? 'onPrimary' : 'muted'}
                align="center"
                className="shrink"
                maxFontSizeMultiplier={1.3}
              >
                {option.label}
              </Text>
              <Badge count={option.count} kind={chosen ? 'light' : 'quiet'} />
            </View>
          </Touch>
        );
      })}
    </View>
  );
}
