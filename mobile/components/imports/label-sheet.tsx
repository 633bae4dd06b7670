import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as z from 'zod';
import type { LabelChoice, PreviewLabel } from '@tanawub/shared/imports';
import { shiftValues } from '@tanawub/shared/roster';
import { leftToRight } from '@tanawub/shared/spelling';
import { useCheckedForm } from '@/hooks/form';
import { HoursFields, hoursInput } from '../roster/hours-fields';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { FormField } from '../ui/form-field';
import { DisabledReason } from '../ui/notice';
import { SwitchRow } from '../ui/row';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { OptionTile } from './option-tile';

const PRESETS = [
  { name: 'day', text: '08–20', hours: { start: '08:00', end: '20:00' } },
  { name: 'night', text: '20–08', hours: { start: '20:00', end: '08:00' } },
  { name: 'fullDay', text: '08–08', hours: { start: '08:00', end: '08:00' } },
  { name: 'other', text: undefined, hours: undefined },
] as const;
type Preset = (typeof PRESETS)[number];

const BLANK_HOURS = { start: '', end: '' };

const labelInput = z.object({
  hours: hoursInput.nullable(),
  weekendHours: hoursInput.nullable(),
  location: shiftValues.shape.location,
});

interface Props {
  label: PreviewLabel;
  title: string;
  cellCount: number;
  onAnswer: (choice: LabelChoice) => void;
  onClose: () => void;
}

/** Asks for the hours and the location of every cell under one label. */
export function LabelSheet({ label, title, cellCount, onAnswer, onClose }: Props) {
  const { t } = useTranslation();
  const current = label.choice.action === 'import' ? label.choice : undefined;
  const { control, handleSubmit, setValue } = useCheckedForm(labelInput, {
    hours: label.suppliesHours ? (current?.hours ?? BLANK_HOURS) : null,
    weekendHours: current?.weekendHours ?? null,
    location: current?.location ?? label.text,
  });
  const hasWeekendHours = useWatch({ control, name: 'weekendHours' }) !== null;
  const isCurrent = ({ hours }: Preset) =>
    !hours || (hours.start === current?.hours?.start && hours.end === current.hours.end);
  const [preset, setPreset] = useState(current?.hours && PRESETS.find(isCurrent));
  const needsPreset = label.suppliesHours && !preset;
  const isConfirmation = label.isDoubtful || !(label.suppliesHours || label.suppliesLocation);

  function selectPreset(selected: Preset) {
    setPreset(selected);
    if (selected.hours) setValue('hours', selected.hours);
  }

  function submitChoice(choice: LabelChoice) {
    onClose();
    onAnswer(choice);
  }

  const submitForm = handleSubmit(({ hours, weekendHours, location }) =>
    submitChoice({
      action: 'import',
      hours: hours ?? undefined,
      weekendHours: weekendHours ?? undefined,
      location,
    }),
  );

  return (
    <Sheet
      title={label.suppliesHours ? t('imports.hoursFor', { label: title }) : title}
      onClose={onClose}
    >
      <Text variant="small" tone="muted">
        {t('imports.oneAnswer', { count: cellCount })}
      </Text>
      {label.suppliesHours && (
        <View className="flex-row flex-wrap gap-2 pb-1">
          {PRESETS.map((each) => (
            <OptionTile
              key={each.name}
              isSelected={each === preset}
              onPress={() => selectPreset(each)}
              className="min-w-[20%]"
            >
              <Text weight="bold">{each.text ? leftToRight(each.text) : t('imports.other')}</Text>
              <Text variant="small" tone="muted">
                {t(`imports.${each.name}Preset`)}
              </Text>
            </OptionTile>
          ))}
        </View>
      )}
      {label.suppliesHours && preset?.name === 'other' && (
        <HoursFields control={control} names={{ start: 'hours.start', end: 'hours.end' }} />
      )}
      {label.suppliesLocation && (
        <FormField control={control} name="location" label={t('roster.location')} />
      )}
      {label.suppliesHours && (
        <Card>
          <SwitchRow
            title={t('imports.otherWeekendHours')}
            on={hasWeekendHours}
            onChange={(isOn) => setValue('weekendHours', isOn ? BLANK_HOURS : null)}
          />
        </Card>
      )}
      {hasWeekendHours && (
        <HoursFields
          control={control}
          names={{ start: 'weekendHours.start', end: 'weekendHours.end' }}
          labels={{ start: t('imports.weekendStart'), end: t('imports.weekendEnd') }}
        />
      )}
      <View className="gap-2 pt-2">
        {needsPreset && <DisabledReason text={t('imports.chooseHours')} />}
        <Button
          label={isConfirmation ? t('imports.isShift') : t('imports.applyTo', { count: cellCount })}
          disabled={needsPreset}
          onPress={submitForm}
        />
        <Button
          kind="outlined"
          label={t('imports.notShift')}
          onPress={() => submitChoice({ action: 'skip' })}
        />
      </View>
    </Sheet>
  );
}
