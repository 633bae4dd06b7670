import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useCalendarState, useHasCalendarAccess } from '@/hooks/calendar';
import { useRuntime } from '@/hooks/runtime';
import { showToast } from '@/lib/feedback';
import { logError } from '@/lib/log';
import { selectDataOwner } from '@/lib/stores/session';
import { Card } from '../ui/card';
import { ChoiceRow } from '../ui/row';

/** False for a user who never used the calendar, so that they get no permission prompt. */
function useMayHaveEvents(): boolean {
  const owner = useStore(useRuntime().session, selectDataOwner);
  const { target } = useCalendarState();
  const hasAccess = useHasCalendarAccess();
  return Boolean(
    target || owner?.calendarSync || owner?.calendarId || (hasAccess && owner?.memberId),
  );
}

/** The checkbox shown when leaving sync or the account, and the removal that it controls. */
export function useRemovalOffer() {
  const { t } = useTranslation();
  const { calendar } = useRuntime();
  const mayHaveEvents = useMayHaveEvents();
  const [isChecked, setIsChecked] = useState(true);

  return {
    offer: mayHaveEvents && (
      <Card className="mb-2">
        <ChoiceRow
          several
          title={t('calendar.removeFuture')}
          detail={t('calendar.removeFutureText')}
          chosen={isChecked}
          onPress={() => setIsChecked(!isChecked)}
        />
      </Card>
    ),
    async removeIfAsked() {
      if (!mayHaveEvents || !isChecked) return;
      try {
        await calendar.removeFutureEvents();
      } catch (error) {
        logError('remove future calendar events', error);
        showToast('error', t('calendar.notRemoved'));
      }
    },
  };
}
