import { changes, CHANGES_MAX_WAIT } from '@tanawub/shared/changes';
import { SECOND } from '@tanawub/shared/time';
import type { Api } from './client';

const TIMEOUT = CHANGES_MAX_WAIT + 10 * SECOND;

export const getChanges = (api: Api, cursor: string | undefined, signal: AbortSignal) =>
  api.longPoll(changes, { url: '/changes', params: { cursor }, signal, timeout: TIMEOUT });
