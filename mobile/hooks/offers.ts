import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { OfferList } from '@tanawub/shared/offers';
import { hasStarted } from '@tanawub/shared/shift-rules';
import { createOffer, takeOffer, withdrawOffer } from '@/lib/api/offers';
import { createOffersQuery, storeOffer } from '@/lib/offers';
import { storeSwap } from '@/lib/swap-results';
import { useMember, useRuntime } from './runtime';
import { useApiMutation } from './server';
import { useNow } from './time';

/** Queries the open offers of the member's rosters, their own included. */
export function useOffers() {
  const now = useNow();
  const enabled = useMember() !== undefined;
  const select = useCallback(
    ({ offers }: OfferList) => offers.filter((offer) => !hasStarted(offer.shift, now)),
    [now],
  );
  return useQuery({ ...createOffersQuery(useRuntime()), enabled, select });
}

export const useShiftOffer = (shiftId: string) =>
  useOffers().data?.find((offer) => offer.shiftId === shiftId);

export function useCreateOffer() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  return useApiMutation(createOffer, {
    invalidates: ['offers', 'roster'],
    success: t('offers.offeredToast'),
    apply: (offer) => storeOffer(runtime, offer),
  });
}

export function useWithdrawOffer() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  return useApiMutation(withdrawOffer, {
    invalidates: ['offers', 'swaps', 'roster'],
    success: t('offers.withdrawnToast'),
    apply: (offer) => storeOffer(runtime, offer),
  });
}

export function useTakeOffer() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  return useApiMutation(takeOffer, {
    invalidates: ['offers', 'swaps', 'roster'],
    success: t('offers.takenToast'),
    apply: ({ swap }) => storeSwap(runtime, swap),
  });
}
