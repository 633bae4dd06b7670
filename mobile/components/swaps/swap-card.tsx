import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Slot } from '@tanawub/shared/roster';
import { getSwapSide, type Swap, type SwapSide } from '@tanawub/shared/swaps';
import { useRosterFinder } from '@/hooks/rotation';
import { useMember } from '@/hooks/runtime';
import { useConflictWarnings } from '@/hooks/schedule-conflicts';
import { useInitialTexts } from '@/hooks/stable-list';
import { useDateFormatter, useToday } from '@/hooks/time';
import { joinWithDots } from '@/lib/names';
import type { RosterIndex } from '@/lib/roster';
import { isSwapOutdated } from '@/lib/swaps';
import { Notice } from '../ui/notice';
import { ActionCard, CardOutcome } from './action-card';
import type { ExchangeProps } from './exchange';
import { SwapActions, type SwapAction } from './swap-actions';
import { statusChips, SwapHeader } from './swap-header';

interface SwapProps {
  swap: Swap;
  side: SwapSide;
}

/** Returns the shifts of a pending request as they are now, and marks a reassigned one. */
function getPendingExchange(
  side: SwapSide,
  memberId?: string,
  roster?: RosterIndex,
): ExchangeProps {
  function findLaterVersion(recorded: Slot | null) {
    const current = recorded && roster?.find(recorded.id);
    return current && current.version > recorded.version ? current : undefined;
  }
  const [gives, takes] = [findLaterVersion(side.gives), findLaterVersion(side.takes)];
  return {
    gives: gives ?? side.gives,
    takes: takes ?? side.takes,
    giveKind: gives && gives.assigneeId !== memberId ? 'reassigned' : 'give',
    takeKind: takes && takes.assigneeId !== side.otherMemberId ? 'reassigned' : 'take',
  };
}

function getClosedExchange(
  { swap, side: { gives, takes } }: SwapProps,
  isRetryable?: boolean,
): ExchangeProps {
  if (swap.status === 'accepted') return { gives, takes, giveKind: 'gave', takeKind: 'took' };
  const giveKind = isRetryable && !takes ? 'stillYours' : 'yourShift';
  return { gives, takes, giveKind, takeKind: 'theirShift' };
}

function PendingFooter({
  swap,
  side,
  isOutdated,
  hasLostShift,
}: SwapProps & { isOutdated: boolean; hasLostShift: boolean }) {
  const { t } = useTranslation();
  const conflictWarnings = useConflictWarnings(side);
  const outdatedWarnings = side.incoming ? [] : [t('swaps.outdatedText')];
  const warnings = isOutdated ? outdatedWarnings : conflictWarnings;
  // A warning that is added to a visible card would move buttons, so Accept shows it instead.
  const inlineWarnings = useInitialTexts(warnings);

  function getActions(): SwapAction[] {
    if (side.incoming) return ['decline', 'accept'];
    if (hasLostShift) return ['cancel'];
    return ['cancel', isOutdated ? 'askAgain' : 'askSomeoneElse'];
  }

  return (
    <>
      {inlineWarnings.map((text) => (
        <Notice key={text} icon="warning" text={text} />
      ))}
      <SwapActions
        swap={swap}
        side={side}
        actions={getActions()}
        confirmsAccept={warnings?.some((text) => !inlineWarnings.includes(text))}
      />
    </>
  );
}

function SwapOutcome({ swap: { status, fromShift }, side }: SwapProps) {
  const { t } = useTranslation();
  const formatter = useDateFormatter();
  const { icon } = statusChips[status];
  if (status !== 'accepted')
    return (
      <CardOutcome icon={icon} title={t(`swaps.${status}Toast`)} detail={t('swaps.notSwapped')} />
    );

  const day = formatter.day((side.takes ?? fromShift).date, 'dayMonth');
  return (
    <CardOutcome
      isSuccess
      icon={icon}
      title={t(side.takes ? 'swaps.nowYours' : 'swaps.handedOver', { day })}
      detail={side.incoming ? t('swaps.rosterUpdated') : undefined}
    />
  );
}

/** `isRetryable` adds "Ask someone else" to a closed request. */
export function SwapCard({ swap, isRetryable }: { swap: Swap; isRetryable?: boolean }) {
  const { t } = useTranslation();
  const member = useMember();
  const sentAt = useDateFormatter().moment(swap.createdAt, useToday());
  const findRoster = useRosterFinder();
  const isPending = swap.status === 'pending';
  const [wasPending] = useState(isPending);

  const roster = findRoster(swap.fromShiftId);
  const side = getSwapSide(swap, member?.id ?? '');
  const isOutdated = isPending && isSwapOutdated(swap, roster);
  const exchange = isPending
    ? getPendingExchange(side, member?.memberId, roster)
    : getClosedExchange({ swap, side }, isRetryable);
  const detail = joinWithDots(
    sentAt,
    !swap.toShift && t('swaps.handOver'),
    // A card that closes while it is shown has no room for another line.
    !wasPending && swap.expiryReason && t(`swaps.${swap.expiryReason}`),
  );

  function renderFooter() {
    const hasLostShift = exchange.giveKind === 'reassigned';
    if (isPending) return <PendingFooter {...{ swap, side, isOutdated, hasLostShift }} />;
    if (isRetryable) return <SwapActions swap={swap} side={side} actions={['askSomeoneElse']} />;
    return wasPending && <SwapOutcome swap={swap} side={side} />;
  }

  return (
    <ActionCard
      testID="swap"
      isOpen={isPending}
      stripe={isPending ? 'waiting' : swap.status === 'accepted' && 'yours'}
      header={
        <SwapHeader
          name={side.otherName}
          detail={detail}
          status={isOutdated ? 'outdated' : swap.status}
        />
      }
      exchange={exchange}
      message={swap.message}
    >
      {renderFooter()}
    </ActionCard>
  );
}
