import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { groupBy } from '@tanawub/shared/collections';
import type { Slot } from '@tanawub/shared/roster';
import { hasStarted } from '@tanawub/shared/shift-rules';
import type { Swap } from '@tanawub/shared/swaps';
import { requestSwap, respondToSwap } from '@/lib/api/swaps';
import { storeSwap } from '@/lib/swap-results';
import { expireIfStarted, isSwapOutdated, createSwapsQuery } from '@/lib/swaps';
import { useOffers } from './offers';
import { useRoster } from './roster';
import { useRosterFinder } from './rotation';
import { useMember, useRuntime } from './runtime';
import { useApiMutation } from './server';
import { useNow } from './time';

export function useSwaps() {
  const now = useNow();
  const enabled = useMember() !== undefined;
  const select = useCallback(
    ({ swaps }: { swaps: Swap[] }) => swaps.map((swap) => expireIfStarted(swap, now)),
    [now],
  );
  return useQuery({ ...createSwapsQuery(useRuntime()), enabled, select });
}

export function usePendingSwaps() {
  const userId = useMember()?.id;
  const pending = useSwaps().data?.filter((swap) => swap.status === 'pending') ?? [];
  const incoming = pending.filter((swap) => swap.toUserId === userId).length;
  return { pending, incoming, outgoing: pending.length - incoming };
}

/** Finds the request that keeps a shift from a new one. A request that an edit outdated does not. */
export function useSwapHolding() {
  const { pending } = usePendingSwaps();
  const findRoster = useRosterFinder();
  return ({ id }: Slot) =>
    pending.find(
      (swap) =>
        [swap.fromShiftId, swap.toShiftId].includes(id) && !isSwapOutdated(swap, findRoster(id)),
    );
}

/** Returns the declined or expired requests whose shift the member still has no cover for. */
export function useRetryableSwapIds(): Set<string> {
  const now = useNow();
  const member = useMember();
  const findHolder = useSwapHolding();
  const { data: roster } = useRoster();
  const { data: swaps = [] } = useSwaps();
  const { data: offers = [] } = useOffers();

  function isRetryable({ status, fromShiftId }: Swap): boolean {
    const shift = roster?.find(fromShiftId);
    if (!shift || shift.assigneeId !== member?.memberId || hasStarted(shift, now)) return false;
    if (findHolder(shift) || offers.some((offer) => offer.shiftId === shift.id)) return false;
    return status === 'declined' || status === 'expired';
  }

  const sentSwaps = swaps
    .filter((swap) => swap.fromUserId === member?.id)
    .sort((a, b) => b.createdAt.localeCompare(a.createdAt));
  const latestSwaps = [...groupBy(sentSwaps, (swap) => swap.fromShiftId).values()].map(
    ([latest]) => latest,
  );
  return new Set(latestSwaps.filter(isRetryable).map((swap) => swap.id));
}

export function useRequestSwap() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  return useApiMutation(requestSwap, {
    invalidates: ['swaps', 'roster'],
    success: (swap) => t(`swaps.${swap.status}Toast`),
    apply: (swap, input) => storeSwap(runtime, swap, input.replacesId),
  });
}

export function useRespondToSwap() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  return useApiMutation(respondToSwap, {
    invalidates: ['swaps', 'offers', 'roster'],
    success: (swap) => t(`swaps.${swap.status}Toast`),
    apply: (swap) => storeSwap(runtime, swap),
  });
}
