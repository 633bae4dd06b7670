import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCalendarState, useHasCalendarAccess } from '@/hooks/calendar';
import { useRuntime } from '@/hooks/runtime';
import { isActive } from '@/lib/calendar/state';
import { RowCard } from '../ui/card';
import { SwitchRow } from '../ui/row';
import { ConfirmSheet } from '../ui/sheet';
import { useRemovalOffer } from './removal-offer';
import { SyncStatus } from './sync-status';

function TurnOffSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { calendar } = useRuntime();
  const { offer, removeIfAsked } = useRemovalOffer();
  const turnOff = () => Promise.all([calendar.turnOff(), removeIfAsked()]);
  return (
    <ConfirmSheet
      title={t('calendar.turnOff')}
      text={t('calendar.turnOffText')}
      actions={[{ label: t('calendar.turnOff'), onPress: turnOff }]}
      onClose={onClose}
    >
      {offer}
    </ConfirmSheet>
  );
}

/** The card with the switch and, while anything is synced, the status. */
export function SyncSwitch() {
  const { t } = useTranslation();
  const { calendar } = useRuntime();
  const state = useCalendarState();
  const hasAccess = useHasCalendarAccess();
  const [isConfirming, setIsConfirming] = useState(false);

  function getDetail() {
    if (!isActive(state)) return hasAccess === false && t('calendar.willAskAccess');
    return !state.enabled && !state.pause && t('calendar.onlyAdded');
  }

  return (
    <>
      <RowCard>
        <SwitchRow
          title={t('calendar.sync')}
          detail={getDetail()}
          on={state.enabled === true}
          onChange={(isOn) => (isOn ? calendar.turnOn() : setIsConfirming(true))}
          className="my-1"
        />
        {isActive(state) && <SyncStatus />}
      </RowCard>
      {isConfirming && <TurnOffSheet onClose={() => setIsConfirming(false)} />}
    </>
  );
}
