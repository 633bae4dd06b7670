import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from './icon';
import { Text } from './text';
import { Touch } from './touch';

interface Props {
  label: string;
  /** The text of the active filter. While it is set, a press calls `onClear`. */
  value?: string;
  onClear: () => void;
  /** Renders the sheet that selects the filter. */
  children: (closeSheet: () => void) => ReactNode;
}

export function FilterButton({ label, value, onClear, children }: Props) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const tone = value ? 'primaryText' : 'text';
  return (
    <>
      <Touch
        feel="button"
        aria-label={value ? t('common.clearFilter', { value }) : label}
        onPress={value ? onClear : () => setIsOpen(true)}
        className={clsx(
          'min-h-11 shrink flex-row items-center gap-1.5 rounded-control border px-3',
          value ? 'border-primary bg-primary-soft' : 'border-border bg-surface',
        )}
      >
        <Text variant="small" weight="medium" tone={tone} className="shrink">
          {value || label}
        </Text>
        <Icon name={value ? 'close' : 'chevron-down'} size={16} tone={tone} />
      </Touch>
      {isOpen && children(() => setIsOpen(false))}
    </>
  );
}
