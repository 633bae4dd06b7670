import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shiftValues } from '@tanawub/shared/roster';
import { endsNextDay, getWallDuration } from '@tanawub/shared/shift-rules';
import { readEndTime, readStartTime } from '@tanawub/shared/typed-time';
import { MemberField } from '@/components/members/member-field';
import { HoursFields, hoursInput } from '@/components/roster/hours-fields';
import { ConfirmedButton } from '@/components/ui/confirmed-button';
import { DayField } from '@/components/ui/day-field';
import { FormField } from '@/components/ui/form-field';
import { FormPage } from '@/components/ui/form-page';
import { Hint } from '@/components/ui/notice';
import { Scroll } from '@/components/ui/page';
import { useCheckedForm } from '@/hooks/form';
import { useCancelShift, useSaveShift } from '@/hooks/roster';
import { useDateFormatter } from '@/hooks/time';
import type { ScreenProps } from '@/lib/routes';

const typedShift = shiftValues.extend(hoursInput.shape);
const blank = { assigneeId: '', date: '', start: '', end: '', location: '' };

/** Says how the typed hours were understood. */
function Length({ typed }: { typed: [string, string] }) {
  const { t } = useTranslation();
  const words = useDateFormatter();
  const [start, end] = [readStartTime(typed[0]), readEndTime(typed[1])];
  if (!start || !end) return null;
  const length = words.length(getWallDuration({ start, end }));
  return (
    <Hint
      icon="time-outline"
      text={t(endsNextDay({ start, end }) ? 'roster.endsNextDay' : 'roster.endsSameDay', {
        length,
      })}
    />
  );
}

export function ShiftFormScreen({ route }: ScreenProps<'ShiftForm'>) {
  const { t } = useTranslation();
  const { groupId, shift } = route.params;
  const save = useSaveShift(groupId, shift);
  const cancel = useCancelShift();
  const { control, handleSubmit, formState } = useCheckedForm(typedShift, shift ?? blank);
  const hours = useWatch({ control, name: ['start', 'end'] });

  return (
    <FormPage
      title={t(shift ? 'roster.editShift' : 'roster.addShift')}
      dirty={formState.isDirty}
      done={save.isSuccess || cancel.isSuccess}
      submit={{
        label: t('common.save'),
        busy: save.isPending,
        onPress: handleSubmit((values) => save.mutate(values)),
      }}
    >
      <Scroll>
        <View className="gap-4">
          <MemberField
            control={control}
            name="assigneeId"
            label={t('roster.assignee')}
            groupId={groupId}
          />
          <DayField control={control} name="date" label={t('roster.date')} />
          <View className="gap-2">
            <HoursFields control={control} names={{ start: 'start', end: 'end' }} />
            <Length typed={hours} />
          </View>
          <FormField control={control} name="location" label={t('roster.location')} />
          <Hint icon="mail-outline" text={t('roster.peopleAreTold')} />
          {shift && (
            <ConfirmedButton
              icon="trash-outline"
              label={t('roster.cancelShift')}
              warning={t('roster.cancelShiftText')}
              busy={cancel.isPending}
              onPress={() => cancel.mutate(shift.id)}
            />
          )}
        </View>
      </Scroll>
    </FormPage>
  );
}
