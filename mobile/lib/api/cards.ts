import {
  card,
  cardIdList,
  cardList,
  cardSecret,
  ownCard,
  verdict,
  type CardFilter,
  type CardInput,
} from '@tanawub/shared/cards';
import { SECOND } from '@tanawub/shared/time';
import { nothing, type Api } from './client';

export const getOwnCard = (api: Api) => api.get(ownCard, '/cards/mine');

export const getCardSecret = (api: Api, id: string) => api.get(cardSecret, `/cards/${id}/secret`);

export const requestCard = (api: Api, input: CardInput) => api.post(card, '/cards', input);

export const renewCard = (api: Api, id: string) => api.post(card, `/cards/${id}/renew`);

export const withdrawCardRequest = (api: Api, id: string) => api.delete(nothing, `/cards/${id}`);

export const getRenewalIds = async (api: Api) =>
  (await api.get(cardIdList, '/cards/renewals')).cardIds;

/** Returns the ids of the approved cards. */
export const approveRenewals = async (api: Api, cardIds: string[]) =>
  (await api.post(cardIdList, '/cards/renewals/approve', { cardIds })).cardIds;

export const getCards = async (api: Api, filter: CardFilter) =>
  (await api.get(cardList, '/cards', filter)).cards;

export interface CardDecision {
  id: string;
  step: 'approve' | 'reject' | 'revoke';
  reason?: string;
}

export const decideCard = (api: Api, { id, step, reason }: CardDecision) =>
  api.post(card, `/cards/${id}/${step}`, { reason });

/** Gives up early: a queue is waiting, and a good code would grow stale on the way. */
export const verifyCard = (api: Api, payload: string) =>
  api.post(verdict, '/cards/verify', { payload }, { timeout: 8 * SECOND });
