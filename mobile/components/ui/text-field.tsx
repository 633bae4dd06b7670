import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { leftToRight } from '@tanawub/shared/spelling';
import { BareInput, type InputProps } from './bare-input';
import { IconButton } from './button';
import { Icon } from './icon';
import { Text } from './text';

interface FieldProps {
  label: string;
  /** The section's title already says what the field is. */
  unlabelled?: boolean;
  error?: string;
  hint?: string;
  className?: string;
}

/** A control with its label above, and its error or hint below. */
export function Field({
  label,
  unlabelled,
  error,
  hint,
  className,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <View className={clsx('gap-1.5', className)}>
      {!unlabelled && (
        <Text variant="small" weight="medium">
          {label}
        </Text>
      )}
      {children}
      {(error ?? hint) ? (
        <Text variant="small" role={error ? 'alert' : undefined} tone={error ? 'danger' : 'muted'}>
          {error ?? hint}
        </Text>
      ) : null}
    </View>
  );
}

export const Counter = ({ length, max }: { length: number; max: number }) => (
  <Text variant="caption" tone="muted" direction="ltr">
    {leftToRight(`${length} / ${max}`)}
  </Text>
);

export type TextFieldProps = FieldProps & InputProps & { /** For a long text. */ roomy?: boolean };

export function TextField({
  label,
  unlabelled,
  error,
  hint,
  className,
  roomy,
  secureTextEntry,
  onBlur,
  ...input
}: TextFieldProps) {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const calm = focused ? 'border-primary' : 'border-control';

  return (
    <Field {...{ label, unlabelled, error, hint, className }}>
      <View
        className={clsx(
          'rounded-control bg-surface',
          focused ? 'border-2' : 'border p-px',
          error ? 'border-danger' : calm,
        )}
      >
        <View className="flex-row items-center">
          <BareInput
            {...input}
            aria-label={label}
            secureTextEntry={secureTextEntry && !revealed}
            className={clsx(
              'flex-1 px-3',
              input.multiline ? 'min-h-[72px] py-2.5' : 'min-h-11',
              roomy && 'h-44',
            )}
            onFocus={() => setFocused(true)}
            onBlur={(event) => {
              setFocused(false);
              onBlur?.(event);
            }}
          />
          {secureTextEntry && (
            <IconButton
              icon={revealed ? 'eye-off-outline' : 'eye-outline'}
              label={t(revealed ? 'common.conceal' : 'common.reveal')}
              tone="muted"
              onPress={() => setRevealed(!revealed)}
            />
          )}
        </View>
        {input.multiline && input.maxLength !== undefined && (
          <View className="items-end px-3 pb-2">
            <Counter length={input.value?.length ?? 0} max={input.maxLength} />
          </View>
        )}
      </View>
    </Field>
  );
}

interface SearchProps {
  label: string;
  value: string;
  onChange: (typed: string) => void;
}

/** A search line, to put at the top of a card. */
export function SearchField({ label, value, onChange }: SearchProps) {
  return (
    <View className="flex-row items-center gap-2 ps-4">
      <Icon name="search-outline" tone="muted" />
      <BareInput
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-12 flex-1 pe-4"
      />
    </View>
  );
}
