import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Swap, SwapResponse, SwapSide } from '@tanawub/shared/swaps';
import { useRespondToSwap } from '@/hooks/swaps';
import type { ButtonProps } from '../ui/button';
import { ConfirmSheet } from '../ui/sheet';
import { CardActions } from './action-card';
import { ConflictNotices } from './conflict-notices';
import { Exchange } from './exchange';

export type SwapAction = SwapResponse | 'askAgain' | 'askSomeoneElse';

interface Props {
  swap: Swap;
  side: SwapSide;
  actions: SwapAction[];
  /** Accept first opens a sheet with the schedule conflicts. */
  confirmsAccept?: boolean;
}

export function SwapActions({ swap, side, actions, confirmsAccept }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mutation = useRespondToSwap();
  const [isConfirming, setIsConfirming] = useState(false);
  const sendResponse = (response: SwapResponse) => mutation.mutate({ id: swap.id, response });
  const draftParams = { shiftId: swap.fromShiftId, previousSwapId: swap.id };

  function getButtonProps(action: SwapAction): ButtonProps {
    switch (action) {
      case 'askSomeoneElse':
        return {
          label: t('notifications.askSomeoneElse'),
          kind: swap.status === 'pending' ? 'soft' : 'primary',
          onPress: () => navigation.navigate('RequestSwap', draftParams),
        };
      case 'askAgain':
        return {
          label: t('swaps.askAgain'),
          onPress: () =>
            navigation.navigate('SwapForm', {
              ...draftParams,
              memberId: swap.toMemberId,
              returnShiftId: swap.toShiftId ?? undefined,
            }),
        };
      default:
        return {
          label: t(`swaps.${action}`),
          kind: action === 'accept' ? 'primary' : 'outlined',
          busy: mutation.isPending && mutation.variables.response === action,
          onPress: () =>
            action === 'accept' && confirmsAccept ? setIsConfirming(true) : sendResponse(action),
        };
    }
  }

  return (
    <>
      <CardActions actions={actions.map(getButtonProps)} />
      {isConfirming && (
        <ConfirmSheet
          title={t('swaps.acceptAnyway')}
          actions={[{ label: t('swaps.accept'), onPress: () => sendResponse('accept') }]}
          onClose={() => setIsConfirming(false)}
        >
          <Exchange gives={side.gives} takes={side.takes} />
          <ConflictNotices side={side} />
        </ConfirmSheet>
      )}
    </>
  );
}
