import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shiftValues } from '@tanawub/shared/roster';
import { endsNextDay, getWallDuration, sameValues, type Hours } from '@tanawub/shared/shift-rules';
import { AssigneeField } from '@/components/manage-shifts/assignee-field';
import { CandidateWarning } from '@/components/manage-shifts/candidate-row';
import { HoursFields, hoursInput } from '@/components/roster/hours-fields';
import { ConfirmedButton } from '@/components/ui/confirmed-button';
import { DayField } from '@/components/ui/day-field';
import { FormField } from '@/components/ui/form-field';
import { FormPage } from '@/components/ui/form-page';
import { Hint } from '@/components/ui/notice';
import { Scroll } from '@/components/ui/page';
import { useCheckedForm } from '@/hooks/form';
import { hasOverlap, useCancelShift, useCandidate, useSaveShift } from '@/hooks/manage-shifts';
import { useRoster } from '@/hooks/roster';
import { useNewId } from '@/hooks/server';
import { useDateFormatter } from '@/hooks/time';
import type { ScreenProps } from '@/lib/routes';

const shiftInput = shiftValues.extend(hoursInput.shape);
const EMPTY_VALUES = { assigneeId: '', start: '', end: '', location: '' };

/** Says how the entered hours were understood. */
function DurationHint({ hours }: { hours: Hours }) {
  const { t } = useTranslation();
  const length = useDateFormatter().length(getWallDuration(hours));
  const key = endsNextDay(hours) ? 'roster.endsNextDay' : 'roster.endsSameDay';
  return <Hint icon="time-outline" text={t(key, { length })} />;
}

export function ShiftFormScreen({ route }: ScreenProps<'ShiftForm'>) {
  const { t } = useTranslation();
  const { groupId, shift, date = '' } = route.params;
  const newId = useNewId();
  const shiftId = shift?.id ?? newId;
  const save = useSaveShift(shift ?? { id: newId, groupId });
  const cancel = useCancelShift();
  const { control, handleSubmit, formState } = useCheckedForm(
    shiftInput,
    shift ?? { ...EMPTY_VALUES, date },
  );

  const input = useWatch({ control });
  const hours = hoursInput.safeParse(input).data;
  const values = shiftInput.safeParse(input).data;
  const plannedShift = hours && input.date ? { ...hours, date: input.date, shiftId } : undefined;
  const candidate = useCandidate(plannedShift, input.assigneeId);
  const { data: roster } = useRoster({ groupId });
  const isDuplicate =
    values &&
    roster
      ?.getMemberShifts(values.assigneeId)
      .some((other) => other.id !== shiftId && sameValues(other, values));

  return (
    <FormPage
      title={t(shift ? 'roster.editShift' : 'roster.addShift')}
      dirty={formState.isDirty}
      done={save.isSuccess || cancel.isSuccess}
      blocked={isDuplicate && t('apiError.shift_duplicate')}
      warnings={!isDuplicate && <CandidateWarning candidate={candidate} />}
      submit={{
        label: t(hasOverlap(candidate) && !isDuplicate ? 'manageShifts.saveAnyway' : 'common.save'),
        busy: save.isPending,
        // The server refuses an overlap that the form is not warning about.
        onPress: handleSubmit((parsed) =>
          save.mutate({ ...parsed, allowOverlap: hasOverlap(candidate) }),
        ),
      }}
    >
      <Scroll>
        <View className="gap-4">
          <DayField control={control} name="date" label={t('roster.date')} />
          <View className="gap-2">
            <HoursFields control={control} names={{ start: 'start', end: 'end' }} />
            {hours && <DurationHint hours={hours} />}
          </View>
          <FormField control={control} name="location" label={t('roster.location')} />
          <AssigneeField
            control={control}
            name="assigneeId"
            groupId={groupId}
            plannedShift={plannedShift}
          />
          <Hint icon="mail-outline" text={t('roster.peopleAreTold')} />
          {shift && (
            <ConfirmedButton
              icon="trash-outline"
              label={t('roster.cancelShift')}
              warning={t('roster.cancelShiftText')}
              busy={cancel.isPending}
              onPress={() => cancel.mutate(shift)}
            />
          )}
        </View>
      </Scroll>
    </FormPage>
  );
}
