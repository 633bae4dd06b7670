import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Member } from '@tanawub/shared/members';
import type { PlannedShift } from '@tanawub/shared/shift-candidates';
import { useMemberRecord } from '@/hooks/register';
import { MemberPicker } from '../members/member-picker';
import type { Bound } from '../ui/form-field';
import { SelectField } from '../ui/select-field';
import { Sheet } from '../ui/sheet';
import { CandidateList } from './candidate-list';

/** A form field whose value is a member id. With `plannedShift`, its picker shows who is free. */
export function AssigneeField<Input extends FieldValues, Output>({
  groupId,
  plannedShift,
  ...controllerProps
}: Bound<Input, Output> & { groupId: string; plannedShift?: PlannedShift }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController(controllerProps);
  const [selectedMember, setSelectedMember] = useState<Member>();
  const { data: storedMember } = useMemberRecord(selectedMember ? '' : field.value);
  const fullName = (selectedMember ?? storedMember)?.fullName;

  function renderPicker(closeSheet: () => void) {
    const pickerProps = {
      groupId,
      chosenId: field.value,
      onChoose(member: Member) {
        setSelectedMember(member);
        field.onChange(member.id);
        closeSheet();
      },
    };
    if (!plannedShift) return <MemberPicker {...pickerProps} onClose={closeSheet} />;
    return (
      <Sheet tall title={t('roster.assignee')} onClose={closeSheet}>
        <CandidateList {...pickerProps} plannedShift={plannedShift} />
      </Sheet>
    );
  }

  return (
    <SelectField
      label={t('roster.assignee')}
      value={field.value && (fullName ?? '…')}
      error={fieldState.error?.message}
    >
      {renderPicker}
    </SelectField>
  );
}
