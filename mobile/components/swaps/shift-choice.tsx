import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import type { Shift } from '@tanawub/shared/roster';
import { useDateFormatter } from '@/hooks/time';
import { Hours } from '../roster/hours';
import { Text } from '../ui/text';
import { Touch } from '../ui/touch';

interface TileProps {
  title: string;
  detail: string;
  isSelected: boolean;
  disabled?: boolean;
  onPress: () => void;
  children?: ReactNode;
}

function Tile({ title, detail, isSelected, disabled, onPress, children }: TileProps) {
  return (
    <Touch
      role="radio"
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      className={clsx(
        'max-w-56 items-center justify-center rounded-control',
        isSelected
          ? 'border-2 border-primary bg-primary-soft px-[15px] py-[7px]'
          : 'border border-border px-4 py-2',
        !isSelected && (disabled ? 'bg-fill' : 'bg-surface'),
      )}
    >
      <Text weight="medium" tone={disabled ? 'muted' : 'text'}>
        {title}
      </Text>
      {children}
      <Text variant="small" tone="muted" align="center">
        {detail}
      </Text>
    </Touch>
  );
}

interface Props {
  shifts: Shift[];
  /** These are shown, but cannot be selected. */
  heldShiftIds: string[] | undefined;
  /** Adds a first tile that selects no shift. */
  isOptional?: boolean;
  value: string | undefined;
  onChange: (shiftId: string | undefined) => void;
}

export function ShiftChoice({ shifts, heldShiftIds, isOptional, value, onChange }: Props) {
  const { t } = useTranslation();
  const formatter = useDateFormatter();

  function renderTile(shift: Shift) {
    const isHeld = heldShiftIds?.includes(shift.id);
    return (
      <Tile
        key={shift.id}
        title={formatter.day(shift.date, 'short')}
        detail={isHeld ? t('swaps.inAnotherRequest') : shift.location}
        isSelected={shift.id === value}
        disabled={isHeld}
        onPress={() => onChange(shift.id)}
      >
        <Hours of={shift} variant="small" tone={isHeld ? 'muted' : 'text'} />
      </Tile>
    );
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4"
      contentContainerClassName="gap-2 px-4"
    >
      {isOptional && (
        <Tile
          title={t('swaps.noReturn')}
          detail={t('swaps.handOver')}
          isSelected={value === undefined}
          onPress={() => onChange(undefined)}
        />
      )}
      {shifts.map(renderTile)}
    </ScrollView>
  );
}
