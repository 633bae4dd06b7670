import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/constants/palette';
import { Chevron, Icon } from './icon';
import { Text } from './text';
import { Touch, type TouchProps } from './touch';

interface RowProps extends Omit<TouchProps, 'children' | 'style'> {
  title: string;
  /** Rendered after `title`, or below it when both do not fit on one line. */
  titleAccessory?: ReactNode;
  detail?: ReactNode;
  tone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Row({
  title,
  titleAccessory,
  detail,
  tone,
  leading,
  trailing,
  className,
  ...touch
}: RowProps) {
  const layout = clsx('min-h-12 flex-row items-center gap-3 px-4 py-2', className);
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text weight="medium" tone={tone} className="shrink">
            {title}
          </Text>
          {titleAccessory}
        </View>
        {detail ? (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );
  return touch.onPress ? (
    <Touch {...touch} className={layout}>
      {content}
    </Touch>
  ) : (
    <View testID={touch.testID ?? undefined} className={layout}>
      {content}
    </View>
  );
}

/** A row that opens another screen. */
export function LinkRow({ trailing, ...props }: RowProps) {
  const end = (
    <View className="max-w-[55%] flex-row items-center gap-1.5">
      {trailing}
      <Chevron />
    </View>
  );
  return <Row {...props} trailing={end} />;
}

function ChoiceMark({ chosen, square }: { chosen: boolean; square?: boolean }) {
  return (
    <View
      className={clsx(
        'h-[22px] w-[22px] items-center justify-center',
        square ? 'rounded-chip' : 'rounded-full',
        chosen ? 'bg-primary' : 'border border-control',
      )}
    >
      {chosen && <Icon name="checkmark" size={15} tone="onPrimary" />}
    </View>
  );
}

/** A radio row or, with `several`, a checkbox row. */
export function ChoiceRow({
  chosen = false,
  several,
  trailing,
  ...props
}: RowProps & { chosen?: boolean; several?: boolean }) {
  return (
    <Row
      {...props}
      role={several ? 'checkbox' : 'radio'}
      aria-checked={chosen}
      className={chosen ? 'bg-primary-soft' : 'bg-surface'}
      trailing={
        <>
          {trailing}
          <ChoiceMark chosen={chosen} square={several} />
        </>
      }
    />
  );
}

export function SwitchRow({
  on,
  onChange,
  ...props
}: RowProps & { on: boolean; onChange: (on: boolean) => unknown }) {
  const track = (
    <View
      className={clsx(
        'h-[30px] w-[50px] justify-center rounded-full p-[3px]',
        on ? 'items-end bg-primary' : 'items-start bg-control',
      )}
    >
      <View className="h-6 w-6 rounded-full bg-on-primary" />
    </View>
  );
  return (
    <Row
      {...props}
      role="switch"
      aria-checked={on}
      onPress={() => onChange(!on)}
      trailing={track}
    />
  );
}
