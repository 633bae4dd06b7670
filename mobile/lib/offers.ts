import type { Offer, OfferList } from '@tanawub/shared/offers';
import type { Tagged } from './api/client';
import { getOffers } from './api/offers';
import type { Core } from './core';
import { createPersistedQuery, updatePersistedQueries } from './offline/persisted-query';

export const createOffersQuery = (core: Core) =>
  createPersistedQuery<Tagged<OfferList>>(core, {
    key: ['offers'],
    fetch: (previous) => getOffers(core.api, previous),
  });

/** Applies the response of a write to the phone's list, which has open offers only. */
export function storeOffer(core: Core, offer: Offer): void {
  updatePersistedQueries<OfferList>(core, 'offers', ({ offers }) => {
    const otherOffers = offers.filter(({ id }) => id !== offer.id);
    return { offers: offer.status === 'open' ? [offer, ...otherOffers] : otherOffers };
  });
}

export function removeShiftOffers(core: Core, shiftIds: (string | null)[]): void {
  updatePersistedQueries<OfferList>(core, 'offers', ({ offers }) => ({
    offers: offers.filter((offer) => !shiftIds.includes(offer.shiftId)),
  }));
}
