import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { Shift } from '@tanawub/shared/roster';
import { useCalendarState } from '@/hooks/calendar';
import { useLook } from '@/hooks/look';
import { useMember, useRuntime } from '@/hooks/runtime';
import { getEventFields } from '@/lib/calendar/planner';
import { showToast } from '@/lib/feedback';
import { joinWithDots } from '@/lib/names';
import { Button } from '../ui/button';

export function AddToCalendarButton({
  shift,
  assigneeName,
}: {
  shift: Shift;
  assigneeName: string;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { calendar } = useRuntime();
  const fields = getEventFields(shift, useLook().locale);
  const { syncedIds } = useCalendarState();
  const own = useMember()?.memberId === shift.assigneeId;
  const openSettings = () => navigation.navigate('Calendar');

  const add = useMutation({
    mutationFn: () =>
      own
        ? calendar.add(shift.id)
        : calendar.showForm({ ...fields, title: joinWithDots(fields.title, assigneeName) }),
    onError: () => showToast('error', t('calendar.failed')),
    onSuccess(pause) {
      if (own && !pause)
        showToast(
          'success',
          t('calendar.savedTo', { name: calendar.store.getState().target?.title ?? '' }),
        );
      else if (own && pause !== 'offline') openSettings();
      else if (pause)
        showToast('error', t(`calendar.${pause === 'no_target' ? 'noCalendar' : pause}`));
    },
  });

  return own && syncedIds.includes(shift.id) ? (
    <Button
      kind="soft"
      icon="checkmark-circle"
      label={t('calendar.added')}
      onPress={openSettings}
    />
  ) : (
    <Button
      kind="soft"
      icon="calendar-outline"
      label={t('calendar.add')}
      busy={add.isPending}
      onPress={add.mutate}
    />
  );
}
