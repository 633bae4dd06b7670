import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from './icon';
import { Text } from './text';
import { Field } from './text-field';
import { Touch } from './touch';

interface Props {
  label: string;
  /** The current choice in words. */
  value?: string;
  error?: string;
  hint?: string;
  className?: string;
  /** Draws the sheet in which the choice is made. */
  children: (close: () => void) => ReactNode;
}

export function SelectField({ value, children, ...field }: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const shown = value || t('common.choose');
  return (
    <Field {...field}>
      <Touch
        aria-label={`${field.label}, ${shown}`}
        onPress={() => setOpen(true)}
        className={clsx(
          'min-h-12 flex-row items-center gap-2 rounded-control border bg-surface px-[13px] py-2',
          field.error ? 'border-danger' : 'border-control',
        )}
      >
        <Text tone={value ? 'text' : 'muted'} className="flex-1">
          {shown}
        </Text>
        <Icon name="chevron-down" size={16} tone="control" />
      </Touch>
      {open && children(() => setOpen(false))}
    </Field>
  );
}
