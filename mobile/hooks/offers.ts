import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { Offer, OfferList } from '@tanawub/shared/offers';
import { hasStarted } from '@tanawub/shared/shift-rules';
import { MINUTE } from '@tanawub/shared/time';
import { createOffer, takeOffer, withdrawOffer } from '@/lib/api/offers';
import { createOffersQuery, storeOffer } from '@/lib/offers';
import { storeSwap } from '@/lib/swap-results';
import { canMemberTake } from '@/lib/swaps';
import { useRosterFinder } from './rotation';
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
  // The app keeps this query current, so a list row that mounts need not refetch it.
  return useQuery({ ...createOffersQuery(useRuntime()), enabled, select, staleTime: MINUTE });
}

export const useShiftOffer = (shiftId: string) =>
  useOffers().data?.find((offer) => offer.shiftId === shiftId);

/** Returns the open offers, without those that are after the member's last month in their group. */
export function useRelevantOffers(): Offer[] {
  const now = useNow();
  const memberId = useMember()?.memberId ?? '';
  const findRoster = useRosterFinder();
  const { data: offers = [] } = useOffers();
  return offers.filter(({ shift }) => {
    const roster = findRoster(shift.id);
    return !roster || canMemberTake(roster, memberId, shift, now);
  });
}

/** Returns the member who now has the shift of `offer`, if that is no longer its owner. */
export function useOfferTakerId({ shiftId, shift, fromMemberId }: Offer): string | undefined {
  const findRoster = useRosterFinder();
  const current = findRoster(shiftId)?.find(shiftId);
  const isReassigned =
    current && current.version > shift.version && current.assigneeId !== fromMemberId;
  return isReassigned ? current.assigneeId : undefined;
}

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
