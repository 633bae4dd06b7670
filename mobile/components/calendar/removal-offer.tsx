import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCalendarState } from '@/hooks/calendar';
import { useRuntime } from '@/hooks/runtime';
import { showToast } from '@/lib/feedback';
import { Card } from '../ui/card';
import { ChoiceRow } from '../ui/row';

/** The tick box that goes with leaving sync or the account, and the removal that it asks for. */
export function useRemovalOffer() {
  const { t } = useTranslation();
  const { calendar } = useRuntime();
  const { target } = useCalendarState();
  const [ticked, setTicked] = useState(false);

  return {
    offer: target && (
      <Card className="mb-2">
        <ChoiceRow
          several
          title={t('calendar.removeFuture')}
          detail={target.title}
          chosen={ticked}
          onPress={() => setTicked(!ticked)}
        />
      </Card>
    ),
    async removeIfAsked() {
      if (ticked)
        await calendar
          .removeFutureEvents()
          .catch(() => showToast('error', t('calendar.notRemoved')));
      setTicked(false);
    },
  };
}
