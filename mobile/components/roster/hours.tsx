import { endsNextDay, isNightShift, type Hours as ShiftHours } from '@tanawub/shared/shift-rules';
import { LEFT_TO_RIGHT_ISOLATE, POP_DIRECTIONAL_ISOLATE } from '@tanawub/shared/spelling';
import { Icon, type IconName } from '../ui/icon';
import { Text, type TextProps } from '../ui/text';

export const getPeriodIcon = (hours: ShiftHours): IconName =>
  isNightShift(hours) ? 'moon' : 'sunny';

export const PeriodIcon = ({ of }: { of: ShiftHours }) => (
  <Icon name={getPeriodIcon(of)} size={15} tone={isNightShift(of) ? 'muted' : 'accent'} />
);

/** Renders `20:00–08:00 +1` in a bidi isolate, because Android ignores `writingDirection`. */
export function Hours({ of, ...props }: TextProps & { of: ShiftHours }) {
  return (
    <Text weight="medium" {...props} direction="ltr">
      {`${LEFT_TO_RIGHT_ISOLATE}${of.start}–${of.end}`}
      {endsNextDay(of) && (
        <Text variant="caption" weight="bold" tone="accentText" direction="ltr">
          {'\u00A0+1'}
        </Text>
      )}
      {POP_DIRECTIONAL_ISOLATE}
    </Text>
  );
}
