import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import type { Shift } from '@tanawub/shared/roster';
import { useDateFormatter } from '@/hooks/time';
import { Hours } from '../roster/hours';
import { Section } from '../ui/section';
import { Text } from '../ui/text';
import { Touch } from '../ui/touch';

interface Props {
  shifts: Shift[];
  chosen: Shift | null;
  onChoose: (shiftId: string | undefined) => void;
}

/** Which of the colleague's shifts to take in return, if any. */
export function ReturnChoice({ shifts, chosen, onChoose }: Props) {
  const { t } = useTranslation();
  const words = useDateFormatter();

  const tile = (shift: Shift | null, title: string, detail: string, hours?: ReactNode) => (
    <Touch
      key={shift?.id}
      role="radio"
      aria-checked={shift === chosen}
      onPress={() => onChoose(shift?.id)}
      className={clsx(
        'max-w-56 items-center justify-center rounded-control',
        shift === chosen
          ? 'border-2 border-primary bg-primary-soft px-[15px] py-[7px]'
          : 'border border-border bg-surface px-4 py-2',
      )}
    >
      <Text weight="medium">{title}</Text>
      {hours}
      <Text variant="small" tone="muted" align="center">
        {detail}
      </Text>
    </Touch>
  );

  return (
    <Section title={t('swaps.returnShift')} aside={t('common.optional')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="-mx-4"
        contentContainerClassName="gap-2 px-4"
      >
        {tile(null, t('swaps.noReturn'), t('swaps.handOver'))}
        {shifts.map((shift) =>
          tile(
            shift,
            words.day(shift.date, 'short'),
            shift.location,
            <Hours of={shift} variant="small" />,
          ),
        )}
      </ScrollView>
    </Section>
  );
}
