import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Shift } from '@tanawub/shared/roster';
import { useCalendarState } from '@/hooks/calendar';
import { useLook } from '@/hooks/look';
import { useMember, useRuntime } from '@/hooks/runtime';
import { getEventFields } from '@/lib/calendar/event-fields';
import { isPaused } from '@/lib/calendar/state';
import { showToast } from '@/lib/feedback';
import { joinWithDots } from '@/lib/names';
import { Button, type ButtonProps } from '../ui/button';
import { ConfirmSheet } from '../ui/sheet';

interface Props {
  shift: Shift;
  assigneeName: string;
}

function AddButton(props: Pick<ButtonProps, 'busy' | 'onPress'>) {
  const { t } = useTranslation();
  return <Button {...props} kind="soft" icon="calendar-outline" label={t('calendar.add')} />;
}

/** Opens the system's form. The app does not track that event. */
function ColleagueShiftButton({ shift, assigneeName }: Props) {
  const { t } = useTranslation();
  const { calendar } = useRuntime();
  const fields = getEventFields(shift, useLook().locale);
  const formMutation = useMutation({
    mutationFn: () =>
      calendar.showForm({ ...fields, title: joinWithDots(fields.title, assigneeName) }),
    onError: () => showToast('error', t('calendar.failed')),
    onSuccess(pause) {
      if (pause)
        showToast('error', t(pause === 'denied' ? 'calendar.denied' : 'calendar.noCalendar'));
    },
  });
  return <AddButton busy={formMutation.isPending} onPress={formMutation.mutate} />;
}

function OwnShiftButton({ shiftId }: { shiftId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { calendar } = useRuntime();
  const state = useCalendarState();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSettings = () => navigation.navigate('Calendar');
  const getTargetName = () => calendar.store.getState().target?.title ?? '';

  const addMutation = useMutation({
    mutationFn: () => calendar.addShift(shiftId),
    onError: () => showToast('error', t('calendar.failed')),
    onSuccess(reason) {
      if (!reason) showToast('success', t('calendar.savedTo', { name: getTargetName() }));
      else if (reason === 'offline' || reason === 'failed' || reason === 'not_upcoming')
        showToast('error', t(`calendar.${reason}`));
      else openSettings();
    },
  });
  const removeMutation = useMutation({
    mutationFn: () => calendar.removeShift(shiftId),
    onError: () => showToast('error', t('calendar.failed')),
    onSuccess: () => showToast('success', t('calendar.removed')),
  });

  if (!state.syncedIds.includes(shiftId))
    return <AddButton busy={addMutation.isPending} onPress={addMutation.mutate} />;
  if (isPaused(state))
    return (
      <Button
        kind="outlined"
        icon="alert-circle-outline"
        label={t('calendar.paused')}
        onPress={openSettings}
      />
    );
  return (
    <>
      <Button
        kind="soft"
        icon="checkmark-circle"
        label={t('calendar.added')}
        busy={removeMutation.isPending}
        onPress={state.enabled ? openSettings : () => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ConfirmSheet
          title={t('calendar.added')}
          text={t('calendar.addedText', { name: getTargetName() })}
          actions={[
            { label: t('calendar.remove'), kind: 'danger', onPress: removeMutation.mutate },
            { label: t('calendar.openSettings'), kind: 'soft', onPress: openSettings },
          ]}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

export function AddToCalendarButton({ shift, assigneeName }: Props) {
  return useMember()?.memberId === shift.assigneeId ? (
    <OwnShiftButton shiftId={shift.id} />
  ) : (
    <ColleagueShiftButton shift={shift} assigneeName={assigneeName} />
  );
}
