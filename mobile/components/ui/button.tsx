import { clsx } from 'clsx';
import type { Tone } from '@/constants/palette';
import { Icon, type IconName } from './icon';
import { Spinner } from './spinner';
import { Text } from './text';
import { Touch } from './touch';

const kinds = {
  primary: ['bg-primary', 'onPrimary'],
  soft: ['bg-primary-soft', 'primaryText'],
  outlined: ['border border-control', 'text'],
  danger: ['bg-danger-soft', 'danger'],
  fixed: ['bg-hero', 'onHero'],
  plain: ['bg-transparent', 'primaryText'],
  disabled: ['bg-fill', 'muted'],
} satisfies Record<string, [string, Tone]>;

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  kind?: Exclude<keyof typeof kinds, 'disabled'>;
  icon?: IconName;
  /** 44 high, for use inside a card. */
  compact?: boolean;
  disabled?: boolean;
  busy?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  compact,
  disabled,
  busy,
  className,
}: ButtonProps) {
  const [ground, tone] = kinds[disabled && !busy ? 'disabled' : kind];
  return (
    <Touch
      feel="button"
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-control px-3 py-1.5',
        compact ? 'min-h-11' : 'min-h-12',
        ground,
        className,
      )}
    >
      {busy ? <Spinner tone={tone} /> : icon && <Icon name={icon} tone={tone} />}
      <Text weight="medium" tone={tone} align="center" className="shrink">
        {label}
      </Text>
    </Touch>
  );
}

/** A text link with a thumb-sized target. */
export function LinkButton({
  label,
  onPress,
  icon,
  className,
}: Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'className'>) {
  return (
    <Touch
      onPress={onPress}
      className={clsx('min-h-11 min-w-11 flex-row items-center justify-center gap-1.5', className)}
    >
      {icon && <Icon name={icon} size={16} tone="primaryText" />}
      <Text variant="small" weight="medium" tone="primaryText" className="shrink">
        {label}
      </Text>
    </Touch>
  );
}

const shapes = {
  bare: '',
  round: 'rounded-full border border-border bg-surface',
  square: 'rounded-control border border-border bg-surface',
};

interface IconButtonProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => unknown;
  shape?: keyof typeof shapes;
  tone?: Tone;
}

export function IconButton({ icon, label, onPress, shape = 'bare', tone }: IconButtonProps) {
  return (
    <Touch
      feel="button"
      aria-label={label}
      onPress={onPress}
      className={clsx('h-11 w-11 items-center justify-center', shapes[shape])}
    >
      <Icon name={icon} size={shape === 'bare' ? 24 : 21} tone={tone} />
    </Touch>
  );
}
