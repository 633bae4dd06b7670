import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { getMonth } from '@tanawub/shared/time';
import { useDateFormatter, useToday } from '@/hooks/time';
import { Button } from './button';
import type { Bound } from './form-field';
import { MonthGrid } from './month-grid';
import { SelectField } from './select-field';
import { Sheet } from './sheet';

/** A form's date, chosen on a month grid. With `clearLabel`, a button sets it to null. */
export function DayField<Typed extends FieldValues, Checked>({
  label,
  clearLabel,
  ...bound
}: Bound<Typed, Checked> & { label: string; clearLabel?: string }) {
  const words = useDateFormatter();
  const today = useToday();
  const { field, fieldState } = useController(bound);
  const day: string = field.value ?? '';
  const [month, setMonth] = useState(getMonth(day || today));

  return (
    <SelectField
      label={label}
      value={day && `${words.day(day, 'heading')} ${day.slice(0, 4)}`}
      error={fieldState.error?.message}
    >
      {(close) => (
        <Sheet title={label} onClose={close}>
          <MonthGrid
            month={month}
            onMonth={setMonth}
            selected={day}
            onSelect={(chosen) => {
              field.onChange(chosen);
              close();
            }}
          />
          {clearLabel && day ? (
            <Button
              kind="outlined"
              label={clearLabel}
              onPress={() => {
                field.onChange(null);
                close();
              }}
            />
          ) : null}
        </Sheet>
      )}
    </SelectField>
  );
}
