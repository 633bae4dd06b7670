import { useFocusEffect } from '@react-navigation/native';
import { keepPreviousData, skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { CODE_LIFE, windowAt } from '@tanawub/shared/card-code';
import type { CardFilter } from '@tanawub/shared/cards';
import {
  approveRenewals,
  decideCard,
  getCards,
  getOwnCard,
  getRenewalIds,
  renewCard,
  requestCard,
  verifyCard,
  withdrawCardRequest,
} from '@/lib/api/cards';
import { getInlineImage } from '@/lib/api/media';
import type { Attachment } from '@/lib/api/upload';
import { signCode, type Sha256 } from '@/lib/cards/code';
import { secretFor } from '@/lib/cards/secret';
import { triggerOutcomeHaptic } from '@/lib/feedback';
import { createPersistedQuery } from '@/lib/offline/persisted-query';
import { getCacheScope } from '@/lib/stores/session';
import { useUploads } from './media';
import { usePagedQuery } from './paging';
import { useMember, useRuntime } from './runtime';
import { useApiMutation, useLiveQuery, useNewId } from './server';
import { useNow } from './time';

/** The member's latest card, with all that showing it offline takes. */
export function useOwnCard() {
  const runtime = useRuntime();
  const { api } = runtime;
  const member = useMember();
  const query = useQuery({
    ...createPersistedQuery(runtime, { key: ['cards', 'mine'], fetch: () => getOwnCard(api) }),
    enabled: member !== undefined,
  });
  const card = query.data?.card;
  const photoKey = card?.photoKey ?? '';

  const { data: photo } = useQuery({
    ...createPersistedQuery<string>(runtime, {
      key: ['cards', 'photo', photoKey],
      fetch: async (kept) => kept ?? getInlineImage(api, photoKey),
    }),
    enabled: photoKey !== '',
  });
  const { data: secret } = useQuery({
    queryKey: ['cards', 'secret', card?.id, getCacheScope(member ?? null)],
    queryFn: () => secretFor(runtime, card?.id ?? ''),
    enabled: card?.status === 'active',
  });
  return { query, photo, secret };
}

/** Another member's card photo, as a `data:` URL. It is dropped when it leaves the screen. */
export function useCardPhoto(photoKey: string | null) {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ['card-photo', photoKey],
    queryFn: photoKey ? () => getInlineImage(api, photoKey) : skipToken,
    gcTime: 0,
  });
}

const sha256: Sha256 = (data) => digest(CryptoDigestAlgorithm.SHA256, data);

/** The current window's payload and never an older one. The next is signed ahead, so none blinks. */
export function useCardPayload(cardId: string, secret?: string): string | undefined {
  const current = windowAt(useNow(CODE_LIFE));
  const sign = async (key: string) => ({
    [current]: await signCode(sha256, key, { cardId, window: current }),
    [current + 1]: await signCode(sha256, key, { cardId, window: current + 1 }),
  });
  const { data } = useQuery({
    queryKey: ['card-code', cardId, current],
    queryFn: secret ? () => sign(secret) : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return data?.[current];
}

/** Raises the brightness while the screen is in view and the app is in the foreground. */
export function useRaisedBrightness(): void {
  const { brightness } = useRuntime().ports;
  useFocusEffect(
    useCallback(() => {
      void brightness.raise();
      const watch = AppState.addEventListener(
        'change',
        (state) => void (state === 'active' ? brightness.raise() : brightness.restore()),
      );
      return () => {
        watch.remove();
        void brightness.restore();
      };
    }, [brightness]),
  );
}

export function useRequestCard() {
  const { t } = useTranslation();
  const id = useNewId();
  const { upload, progress } = useUploads('card');
  const request = useApiMutation(
    async (api, { photo, memberNumber }: { photo: Attachment; memberNumber: string }) => {
      await upload([photo]);
      return requestCard(api, { id, memberNumber, photoKey: photo.key });
    },
    { invalidates: ['cards'], success: t('cards.requestSent'), quiet: true },
  );
  return { request, progress };
}

export function useRenewCard() {
  const { t } = useTranslation();
  return useApiMutation(renewCard, { invalidates: ['cards'], success: t('cards.requestSent') });
}

export function useWithdrawCardRequest() {
  const { t } = useTranslation();
  return useApiMutation(withdrawCardRequest, {
    invalidates: ['cards'],
    success: t('cards.withdrawn'),
  });
}

/** The ids of the waiting renewals that can be approved together. */
export const useRenewalIds = () => useLiveQuery(['cards', 'renewals'], getRenewalIds);

export function useApproveRenewals() {
  const { t } = useTranslation();
  return useApiMutation(approveRenewals, {
    invalidates: ['cards', 'members'],
    success: (cardIds) => t('cards.renewedCount', { count: cardIds.length }),
  });
}

export const useCards = (filter: Omit<CardFilter, 'offset'>) =>
  usePagedQuery(['cards', 'list', filter], (api, offset) => getCards(api, { ...filter, offset }));

export function useDecideCard() {
  const { t } = useTranslation();
  return useApiMutation(decideCard, {
    invalidates: ['cards', 'members'],
    success: (_card, { step }) => t(`cards.${step}Done`),
  });
}

/** Not retried: the officer is told at once that there was no answer, and scans again. */
export function useVerifyCard() {
  const { api } = useRuntime();
  return useMutation({
    mutationFn: (payload: string) => verifyCard(api, payload),
    onSuccess: ({ valid }) => triggerOutcomeHaptic(valid ? 'success' : 'error'),
    retry: false,
    gcTime: 0,
  });
}
