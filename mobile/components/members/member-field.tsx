import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { Member } from '@tanawub/shared/members';
import { useMemberRecord } from '@/hooks/register';
import type { Bound } from '../ui/form-field';
import { SelectField } from '../ui/select-field';
import { MemberPicker } from './member-picker';

/** A form field whose value is a member id. */
export function MemberField<Typed extends FieldValues, Checked>({
  label,
  groupId,
  ...controllerProps
}: Bound<Typed, Checked> & { label: string; groupId: string }) {
  const { field, fieldState } = useController(controllerProps);
  const [selectedMember, setSelectedMember] = useState<Member>();
  const { data: storedMember } = useMemberRecord(selectedMember ? '' : field.value);
  const fullName = (selectedMember ?? storedMember)?.fullName;

  return (
    <SelectField
      label={label}
      value={field.value && (fullName ?? '…')}
      error={fieldState.error?.message}
    >
      {(closeSheet) => (
        <MemberPicker
          groupId={groupId}
          chosenId={field.value}
          onChoose={(member) => {
            setSelectedMember(member);
            field.onChange(member.id);
          }}
          onClose={closeSheet}
        />
      )}
    </SelectField>
  );
}
