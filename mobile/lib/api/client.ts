import { create, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import * as z from 'zod';
import { isApiErrorCode, ApiError } from '@tanawub/shared/api-errors';
import { APP_VERSION_HEADER } from '@tanawub/shared/app-version';
import { DOCUMENT_MAX_BYTES, getUploadTimeout } from '@tanawub/shared/media';
import { SECOND, SERVER_TIME_HEADER, UTC_OFFSET_HEADER } from '@tanawub/shared/time';
import { APP_VERSION } from '@/constants/app-version';
import type { Ports } from '../ports';
import { parseResponse } from './parse-response';
import type { Upload } from './upload';

const SLOW_RESPONSE_THRESHOLD = 5 * SECOND;
const REQUEST_TIMEOUT = 20 * SECOND;

/** No response from the server: no network, a timeout, a failing proxy or a captive portal. */
export class NetworkError extends Error {}

/** The server itself responded with a 5xx status. */
export class ServerError extends Error {}

interface Listeners {
  token(): string | null;
  onResponse(response: {
    status: number;
    serverTime: number;
    utcOffset: number;
    sentAt: number;
  }): void;
  onNetworkError(sentAt: number): void;
  /** `token` is the one that the refused request carried. */
  onApiError(apiError: ApiError, token: string | null): void;
}

/** A response with its ETag, and the version of the app that parsed it. */
export type Tagged<Data> = Data & { etag?: string; appVersion?: string };

const errorBody = z.object({
  code: z.string(),
  details: z.record(z.string(), z.unknown()).optional(),
});

/** axios leaves the JSON of an error undecoded if the request asked for bytes. */
function readErrorBody({ config, headers, data }: AxiosResponse<unknown>): unknown {
  const isJson = String(headers['content-type']).startsWith('application/json');
  if (config.responseType !== 'arraybuffer' || !isJson) return data;
  return JSON.parse(new TextDecoder().decode(data as ArrayBuffer));
}

function parseApiError(response: AxiosResponse<unknown>): ApiError {
  const { code = '', details } = errorBody.safeParse(readErrorBody(response)).data ?? {};
  const fallbackCode = response.status === 401 ? 'signed_out' : 'invalid_input';
  return new ApiError(isApiErrorCode(code) ? code : fallbackCode, details);
}

const getAuthHeaders = (token: string | null): Record<string, string> =>
  token ? { Authorization: `Bearer ${token}` } : {};

export function createClient(server: Ports['server'], listeners: Listeners) {
  const http = create({
    ...server,
    headers: { [APP_VERSION_HEADER]: APP_VERSION },
    timeout: REQUEST_TIMEOUT,
    validateStatus: null,
  });

  async function sendRequest(
    request: AxiosRequestConfig,
    { reportsNetworkError = true } = {},
  ): Promise<AxiosResponse<unknown>> {
    const token = listeners.token();
    const sentAt = Date.now();

    function throwNetworkError(cause: unknown): never {
      if (reportsNetworkError) listeners.onNetworkError(sentAt);
      // Not `{ cause }`: an AxiosError holds the request's token and body.
      throw new NetworkError(`${request.url} failed: ${String(cause)}`);
    }

    // A request that sets its own timeout is expected to take long.
    const slowResponseTimer = request.timeout
      ? undefined
      : setTimeout(listeners.onNetworkError, SLOW_RESPONSE_THRESHOLD, sentAt);
    const response = await http
      .request<unknown>({ ...request, headers: { ...getAuthHeaders(token), ...request.headers } })
      .finally(() => clearTimeout(slowResponseTimer))
      .catch(throwNetworkError);

    const { status, headers } = response;
    const serverTime = Number(headers[SERVER_TIME_HEADER]);
    if (!serverTime) throwNetworkError(`status=${status} without ${SERVER_TIME_HEADER}`);
    const utcOffset = Number(headers[UTC_OFFSET_HEADER]);
    listeners.onResponse({ status, serverTime, utcOffset, sentAt });
    if (status < 400) return response;
    if (status >= 500) throw new ServerError(`${request.url} returned status=${status}`);

    const apiError = parseApiError(response);
    listeners.onApiError(apiError, token);
    throw apiError;
  }

  const read = async <Data>(shape: z.ZodType<Data>, request: AxiosRequestConfig) =>
    parseResponse(shape, (await sendRequest(request)).data);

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

    /** Posts `file` and `fields` as a multipart form, with a timeout that grows with the size. */
    async upload<Data>(
      shape: z.ZodType<Data>,
      url: string,
      { file, fields = {}, onProgress }: Upload,
    ) {
      const data = new FormData();
      for (const [name, value] of Object.entries(fields)) data.append(name, value);
      data.append('file', await server.createFilePart(file));
      return read(shape, {
        method: 'post',
        url,
        data,
        timeout: getUploadTimeout(file.size ?? DOCUMENT_MAX_BYTES),
        onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
      });
    },

    /** A long poll can be aborted or cut while the server is reachable, so it never means offline. */
    longPoll: async <Data>(shape: z.ZodType<Data>, request: AxiosRequestConfig) =>
      parseResponse(shape, (await sendRequest(request, { reportsNetworkError: false })).data),

    getBytes: async (url: string) =>
      new Uint8Array((await sendRequest({ url, responseType: 'arraybuffer' })).data as ArrayBuffer),

    /** For what the phone fetches by itself: images and downloads. */
    getSource: (url: string) => ({
      uri: server.baseURL + url,
      headers: getAuthHeaders(listeners.token()),
    }),

    /** Asks only for what changed since `previous`, and returns that same object if nothing did. */
    async getTagged<Data extends object>(
      shape: z.ZodType<Data>,
      url: string,
      previous: Tagged<Data> | undefined,
      params?: object,
    ): Promise<Tagged<Data>> {
      // Another version of the app has stripped the fields and the items that it did not know.
      const previousTag = previous?.appVersion === APP_VERSION ? previous.etag : undefined;
      const response = await sendRequest({
        url,
        params,
        headers: { 'If-None-Match': previousTag },
      });
      if (previous && response.status === 304) return previous;

      const etag = response.headers.etag as string | undefined;
      return { ...parseResponse(shape, response.data), etag, appVersion: APP_VERSION };
    },
  };
}

export type Api = ReturnType<typeof createClient>;

/** The shape of a response that has no body. */
export const nothing = z.unknown().transform(() => undefined);
