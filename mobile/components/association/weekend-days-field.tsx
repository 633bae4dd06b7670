import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toggled } from '@tanawub/shared/collections';
import { getMonday, plusDays } from '@tanawub/shared/time';
import { useDateFormatter, useToday } from '@/hooks/time';
import { Button } from '../ui/button';
import { RowCard } from '../ui/card';
import type { Bound } from '../ui/form-field';
import { ChoiceRow } from '../ui/row';
import { SelectField } from '../ui/select-field';
import { Sheet } from '../ui/sheet';

/** A form field whose value is a list of weekdays, numbered as by `Date.getDay`. */
export function WeekendDaysField<Input extends FieldValues, Output>(props: Bound<Input, Output>) {
  const { t } = useTranslation();
  const formatter = useDateFormatter();
  const monday = getMonday(useToday());
  const { field } = useController(props);
  const weekendDays: number[] = field.value ?? [];
  const weekdays = Array.from({ length: 7 }, (_, index) => {
    const date = plusDays(monday, index);
    const value = new Date(date).getUTCDay();
    return {
      value,
      name: formatter.day(date, 'weekdayName'),
      isChosen: weekendDays.includes(value),
    };
  });
  const chosenNames = weekdays.filter(({ isChosen }) => isChosen).map(({ name }) => name);

  return (
    <SelectField
      label={t('manageShifts.weekendDays')}
      hint={t('manageShifts.weekendDaysHint')}
      value={chosenNames.join(t('common.comma'))}
    >
      {(closeSheet) => (
        <Sheet title={t('manageShifts.weekendDays')} onClose={closeSheet}>
          <RowCard>
            {weekdays.map(({ value, name, isChosen }) => (
              <ChoiceRow
                key={value}
                several
                title={name}
                chosen={isChosen}
                onPress={() => field.onChange(toggled(weekendDays, value))}
              />
            ))}
          </RowCard>
          <Button label={t('common.done')} onPress={closeSheet} />
        </Sheet>
      )}
    </SelectField>
  );
}
