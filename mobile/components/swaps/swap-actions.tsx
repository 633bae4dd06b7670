import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Swap, SwapResponse } from '@tanawub/shared/swaps';
import { useRespondToSwap } from '@/hooks/swaps';
import type { ButtonProps } from '../ui/button';
import { CardActions } from './action-card';

export type SwapAction = SwapResponse | 'askAgain' | 'askSomeoneElse';

export function SwapActions({ swap, actions }: { swap: Swap; actions: SwapAction[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mutation = useRespondToSwap();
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
          onPress: () => mutation.mutate({ id: swap.id, response: action }),
        };
    }
  }

  return <CardActions actions={actions.map(getButtonProps)} />;
}
