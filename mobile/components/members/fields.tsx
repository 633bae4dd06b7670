import { useController, type Control, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type * as z from 'zod';
import {
  memberStatuses,
  type Group,
  type memberInput,
  type MemberInput,
} from '@tanawub/shared/members';
import { useGroup } from '@/hooks/members';
import { formatGroupWithHospital } from '@/lib/names';
import { FormField, type Bound } from '../ui/form-field';
import { Segmented } from '../ui/segmented';
import { SelectField } from '../ui/select-field';
import { Field } from '../ui/text-field';
import { GroupPicker } from './group-picker';

export function StatusField<Typed extends FieldValues, Checked>(bound: Bound<Typed, Checked>) {
  const { t } = useTranslation();
  const { field } = useController(bound);
  const label = t('members.status');
  const options = memberStatuses.map((value) => ({ value, label: t(`members.${value}`) }));
  return (
    <Field label={label}>
      <Segmented label={label} options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}

interface GroupFieldProps {
  label?: string;
  hint?: string;
  onChosen?: (group: Group) => void;
}

export function GroupField<Typed extends FieldValues, Checked>({
  label,
  hint,
  onChosen,
  ...bound
}: Bound<Typed, Checked> & GroupFieldProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController(bound);
  const chosen = useGroup(field.value);
  return (
    <SelectField
      label={label ?? t('members.group')}
      value={formatGroupWithHospital(chosen)}
      hint={hint}
      error={fieldState.error?.message}
    >
      {(close) => (
        <GroupPicker
          chosenId={chosen?.id}
          onClose={close}
          onChoose={(group) => {
            field.onChange(group.id);
            onChosen?.(group);
          }}
        />
      )}
    </SelectField>
  );
}

/** The fields of a member record. */
export function RecordFields({
  control,
}: {
  control: Control<z.input<typeof memberInput>, unknown, MemberInput>;
}) {
  const { t } = useTranslation();
  return (
    <View className="gap-4">
      <FormField
        control={control}
        name="fullName"
        label={t('members.fullName')}
        autoCapitalize="words"
      />
      <StatusField control={control} name="memberStatus" />
      <GroupField control={control} name="groupId" />
      <FormField
        control={control}
        name="memberNumber"
        label={t('members.number')}
        hint={t('common.optional')}
        autoCorrect={false}
      />
    </View>
  );
}
