import { create, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import * as z from 'zod';
import { isApiErrorCode, ApiError } from '@tanawub/shared/api-errors';
import { SECOND, SERVER_TIME_HEADER, UTC_OFFSET_HEADER } from '@tanawub/shared/time';
import type { Ports } from '../ports';

const SLOW_AFTER = 5 * SECOND;
const GIVE_UP_AFTER = 20 * SECOND;

/** No usable answer: no network, a time-out, a failing server, or a captive portal in its place. */
export class NetworkError extends Error {}

interface Listeners {
  token(): string | null;
  onResponse(clock: { serverTime: number; utcOffset: number; sentAt: number }): void;
  onNetworkError(sentAt: number): void;
  /** `token` is the one that the refused request carried. */
  onApiError(apiError: ApiError, token: string | null): void;
}

export type Tagged<Data> = Data & { etag?: string };

const errorBody = z.object({
  code: z.string(),
  details: z.record(z.string(), z.unknown()).optional(),
});

function parseApiError(body: unknown): ApiError {
  const { code = '', details } = errorBody.safeParse(body).data ?? {};
  return new ApiError(isApiErrorCode(code) ? code : 'invalid_input', details);
}

export function createClient(server: Ports['server'], listeners: Listeners) {
  const http = create({ ...server, timeout: GIVE_UP_AFTER, validateStatus: null });
  const bearer = (token: string | null): Record<string, string> =>
    token ? { Authorization: `Bearer ${token}` } : {};

  async function exchange(
    request: AxiosRequestConfig,
    { reportsNetworkError = true } = {},
  ): Promise<AxiosResponse<unknown>> {
    const token = listeners.token();
    const sentAt = Date.now();
    // A request that sets its own time-out is expected to take long.
    const slow = request.timeout
      ? undefined
      : setTimeout(listeners.onNetworkError, SLOW_AFTER, sentAt);
    const response = await http
      .request<unknown>({ ...request, headers: { ...bearer(token), ...request.headers } })
      .catch(() => undefined);
    clearTimeout(slow);

    const serverTime = Number(response?.headers[SERVER_TIME_HEADER]);
    if (!response || !serverTime || response.status >= 500) {
      if (reportsNetworkError) listeners.onNetworkError(sentAt);
      throw new NetworkError();
    }
    listeners.onResponse({
      serverTime,
      utcOffset: Number(response.headers[UTC_OFFSET_HEADER]),
      sentAt,
    });
    if (response.status < 400) return response;

    const apiError = parseApiError(response.data);
    listeners.onApiError(apiError, token);
    throw apiError;
  }

  const read = async <Data>(shape: z.ZodType<Data>, request: AxiosRequestConfig) =>
    shape.parse((await exchange(request)).data);

  const write =
    (method: string) =>
    <Data>(shape: z.ZodType<Data>, url: string, data?: unknown, more?: AxiosRequestConfig) =>
      read(shape, { method, url, data, ...more });

  return {
    get: <Data>(shape: z.ZodType<Data>, url: string, params?: object) =>
      read(shape, { url, params }),
    post: write('post'),
    put: write('put'),
    patch: write('patch'),
    delete: write('delete'),

    /** A long poll can be aborted or cut while the server is reachable, so it never means offline. */
    longPoll: async <Data>(shape: z.ZodType<Data>, request: AxiosRequestConfig) =>
      shape.parse((await exchange(request, { reportsNetworkError: false })).data),

    getBytes: async (url: string) =>
      new Uint8Array((await exchange({ url, responseType: 'arraybuffer' })).data as ArrayBuffer),

    /** For what the phone fetches by itself: images and downloads. */
    sourceOf: (url: string) => ({ uri: server.baseURL + url, headers: bearer(listeners.token()) }),

    /** Asks only for what changed since `previous`, and returns that same object if nothing did. */
    async getTagged<Data extends object>(
      shape: z.ZodType<Data>,
      url: string,
      previous: Tagged<Data> | undefined,
      params?: object,
    ): Promise<Tagged<Data>> {
      const response = await exchange({
        url,
        params,
        headers: { 'If-None-Match': previous?.etag },
      });
      if (previous && response.status === 304) return previous;
      return { ...shape.parse(response.data), etag: response.headers.etag as string | undefined };
    },
  };
}

export type Api = ReturnType<typeof createClient>;

/** The shape of an answer that has no body. */
export const nothing = z.unknown().transform(() => undefined);
