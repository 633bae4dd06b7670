import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Swap, SwapResponse, SwapSide, SwapStatus } from '@tanawub/shared/swaps';
import { useOffline } from '@/hooks/runtime';
import { useRespondToSwap } from '@/hooks/swaps';
import { useDateFormatter, useToday } from '@/hooks/time';
import { joinWithDots } from '@/lib/names';
import { Avatar } from '../ui/avatar';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Chip, type Tint } from '../ui/chip';
import type { IconName } from '../ui/icon';
import { Row } from '../ui/row';
import { Passage } from '../ui/text';
import { Exchange } from './exchange';
import { ConflictNotices } from './conflict-notices';

const chips: Record<SwapStatus, { tint: Tint; icon: IconName }> = {
  pending: { tint: 'gold', icon: 'time-outline' },
  accepted: { tint: 'green', icon: 'checkmark' },
  declined: { tint: 'red', icon: 'close' },
  cancelled: { tint: 'neutral', icon: 'remove-circle-outline' },
  expired: { tint: 'neutral', icon: 'hourglass-outline' },
};

interface Props {
  swap: Swap;
  side: SwapSide;
}

function Person({ swap, side, detail }: Props & { detail: string }) {
  const { t } = useTranslation();
  return (
    <Row
      title={side.otherName}
      detail={detail}
      leading={<Avatar name={side.otherName} />}
      trailing={<Chip {...chips[swap.status]} label={t(`swaps.${swap.status}`)} />}
    />
  );
}

function Answers({ swap, side }: Props) {
  const { t } = useTranslation();
  const offline = useOffline();
  const step = useRespondToSwap();
  const answers: SwapResponse[] = side.incoming ? ['decline', 'accept'] : ['cancel'];
  return (
    <View className="flex-row gap-2 pt-1">
      {answers.map((answer) => (
        <Button
          key={answer}
          compact
          kind={answer === 'accept' ? 'primary' : 'outlined'}
          icon={offline ? 'cloud-offline-outline' : undefined}
          label={t(`swaps.${answer}`)}
          disabled={offline || step.isPending}
          busy={step.isPending && step.variables.answer === answer}
          onPress={() => step.mutate({ id: swap.id, answer })}
          className="flex-1"
        />
      ))}
    </View>
  );
}

export function SwapCard({ swap, side }: Props) {
  const { t } = useTranslation();
  const sent = useDateFormatter().moment(swap.createdAt, useToday());
  const isPending = swap.status === 'pending';
  return (
    <Card testID="swap" stripe={isPending && 'waiting'} className="mb-2 pt-1.5">
      <Person
        swap={swap}
        side={side}
        detail={joinWithDots(
          sent,
          !swap.toShift && t('swaps.handOver'),
          swap.expiryReason && t(`swaps.${swap.expiryReason}`),
        )}
      />
      <View className="gap-2 px-4 pb-3.5 pt-1">
        <Exchange side={side} />
        {swap.message ? (
          <Passage variant="small">{t('common.quoted', { text: swap.message })}</Passage>
        ) : null}
        {isPending && <ConflictNotices side={side} />}
        {isPending && <Answers key={swap.id} swap={swap} side={side} />}
      </View>
    </Card>
  );
}

export function ClosedSwapRow({ swap, side }: Props) {
  const { t } = useTranslation();
  const words = useDateFormatter();
  const day = words.day(swap.fromShift.date, 'dayMonth');
  const shifts = swap.toShift
    ? t('swaps.dayForDay', { day, other: words.day(swap.toShift.date, 'dayMonth') })
    : t('swaps.shiftOn', { day });
  return (
    <View testID="swap">
      <Person
        swap={swap}
        side={side}
        detail={joinWithDots(shifts, swap.expiryReason && t(`swaps.${swap.expiryReason}`))}
      />
    </View>
  );
}
