import {
  offer,
  offerList,
  takenOffer,
  type OfferInput,
  type OfferList,
} from '@tanawub/shared/offers';
import type { Api, Tagged } from './client';

export const getOffers = (api: Api, previous?: Tagged<OfferList>) =>
  api.getTagged(offerList, '/offers', previous);

export const createOffer = (api: Api, input: OfferInput) => api.post(offer, '/offers', input);

export const takeOffer = (api: Api, id: string) => api.post(takenOffer, `/offers/${id}/take`);

export const withdrawOffer = (api: Api, id: string) => api.post(offer, `/offers/${id}/withdraw`);
