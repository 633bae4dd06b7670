import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { Slot } from '@tanawub/shared/roster';
import type { Swap } from '@tanawub/shared/swaps';
import type { Api } from '@/lib/api/client';
import { respondToSwap, requestSwap } from '@/lib/api/swaps';
import { storeSwap } from '@/lib/swap-results';
import { asOf, swapsQuery } from '@/lib/swaps';
import { useRoster } from './roster';
import { useMember, useRuntime } from './runtime';
import { useApiMutation } from './server';
import { useNow } from './time';

export function useSwaps() {
  const now = useNow();
  const enabled = useMember() !== undefined;
  const select = useCallback(
    ({ swaps }: { swaps: Swap[] }) => swaps.map((swap) => asOf(swap, now)),
    [now],
  );
  return useQuery({ ...swapsQuery(useRuntime()), enabled, select });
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
  const { data: roster } = useRoster();
  const isCurrent = (recorded: Slot | null) =>
    !recorded || recorded.version >= (roster?.find(recorded.id)?.version ?? 0);
  return ({ id }: Slot) =>
    pending.find(
      (swap) =>
        [swap.fromShiftId, swap.toShiftId].includes(id) &&
        isCurrent(swap.fromShift) &&
        isCurrent(swap.toShift),
    );
}

/** A step's own answer goes into the list at once, so the screen does not wait for a second one. */
function useSwapStep<Input>(send: (api: Api, input: Input) => Promise<Swap>) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  return useApiMutation(send, {
    invalidates: ['swaps', 'roster'],
    success: (swap) => t(`swaps.${swap.status}Toast`),
    apply: (swap) => storeSwap(runtime, swap),
  });
}

export const useRequestSwap = () => useSwapStep(requestSwap);

export const useRespondToSwap = () => useSwapStep(respondToSwap);
