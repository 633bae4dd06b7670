import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Shift } from '@tanawub/shared/roster';
import { hasStarted } from '@tanawub/shared/shift-rules';
import { useMember, useOffline } from '@/hooks/runtime';
import { useSwapHolding } from '@/hooks/swaps';
import { useNow } from '@/hooks/time';
import { Button } from '../ui/button';
import { Hint } from '../ui/notice';

/** "Request swap" on an own future shift, or the reason why it cannot be asked now. */
export function RequestSwapButton({ shift, className }: { shift: Shift; className?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useMember();
  const offline = useOffline();
  const now = useNow();
  const holder = useSwapHolding()(shift);
  if (shift.assigneeId !== member?.memberId || hasStarted(shift, now)) return null;

  if (holder) {
    const openRequest = () =>
      navigation.navigate(
        'Tabs',
        { screen: 'Swaps', params: { swapId: holder.id } },
        { pop: true },
      );
    return (
      <Button
        icon="time-outline"
        label={t('swaps.seeRequest')}
        onPress={openRequest}
        className={className}
      />
    );
  }

  return (
    <>
      {offline && <Hint text={t('swaps.requestOffline')} className="w-full justify-center" />}
      <Button
        icon="swap-horizontal"
        label={t('swaps.request')}
        disabled={offline}
        onPress={() => navigation.navigate('RequestSwap', { shiftId: shift.id })}
        className={className}
      />
    </>
  );
}
