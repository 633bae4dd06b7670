import type { FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as z from 'zod';
import { readEndTime, readStartTime } from '@tanawub/shared/typed-time';
import { typedTime } from '@/hooks/form';
import { FormField, type Bound } from '../ui/form-field';

export const hoursInput = z.object({
  start: typedTime(readStartTime),
  end: typedTime(readEndTime),
});

const PLACEHOLDERS = { start: '08:00', end: '20:00' };

interface Props<Input extends FieldValues, Output> extends Pick<Bound<Input, Output>, 'control'> {
  names: Record<'start' | 'end', FieldPath<Input>>;
  labels?: Record<'start' | 'end', string>;
}

/** A start and an end, side by side. */
export function HoursFields<Input extends FieldValues, Output>({
  control,
  names,
  labels,
}: Props<Input, Output>) {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-3">
      {(['start', 'end'] as const).map((field) => (
        <FormField
          key={field}
          control={control}
          name={names[field]}
          label={labels?.[field] ?? t(`roster.${field}`)}
          placeholder={PLACEHOLDERS[field]}
          keyboardType="numbers-and-punctuation"
          className="flex-1"
        />
      ))}
    </View>
  );
}
