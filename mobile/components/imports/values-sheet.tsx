import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { day } from '@tanawub/shared/fields';
import { shiftValues } from '@tanawub/shared/roster';
import { useCheckedForm } from '@/hooks/form';
import { useImportFormatter } from '@/hooks/import-text';
import type { Rows } from '@/lib/imports/questions';
import { HoursFields, hoursInput } from '../roster/hours-fields';
import { Button } from '../ui/button';
import { DayField } from '../ui/day-field';
import { FormField } from '../ui/form-field';
import { Sheet } from '../ui/sheet';

const valuesInput = shiftValues.omit({ assigneeId: true }).extend(hoursInput.shape).partial();
export type RowValues = z.infer<typeof valuesInput>;

interface Props {
  rows: Rows;
  fields: readonly (keyof RowValues)[];
  onSave: (values: RowValues) => void;
  onClose: () => void;
  /** Rendered above the fields. */
  header?: ReactNode;
  /** Rendered below the button. */
  children?: ReactNode;
}

/** A form for the values that `rows` share. */
export function ValuesSheet({ rows, fields, onSave, onClose, header, children }: Props) {
  const { t } = useTranslation();
  const { formatReferences } = useImportFormatter();
  const initial = { ...rows[0], date: day.safeParse(rows[0].date).data ?? '' };
  const { control, handleSubmit } = useCheckedForm(
    valuesInput,
    Object.fromEntries(fields.map((field) => [field, initial[field]])),
  );
  const submitForm = handleSubmit((values) => {
    onClose();
    onSave(values);
  });

  return (
    <Sheet title={formatReferences(rows)} onClose={onClose}>
      {header}
      {fields.includes('date') && (
        <DayField control={control} name="date" label={t('roster.date')} />
      )}
      {fields.includes('start') && (
        <HoursFields control={control} names={{ start: 'start', end: 'end' }} />
      )}
      {fields.includes('location') && (
        <FormField control={control} name="location" label={t('roster.location')} />
      )}
      <Button
        label={t('imports.applyTo', { count: rows.length })}
        onPress={submitForm}
        className="mt-2"
      />
      {children}
    </Sheet>
  );
}
