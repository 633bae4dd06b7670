import { accountErrors } from './api-errors/accounts';
import { cardErrors } from './api-errors/cards';
import { commonErrors } from './api-errors/common';
import { importErrors } from './api-errors/imports';
import { mediaErrors } from './api-errors/media';
import { memberErrors } from './api-errors/members';
import { publishingErrors } from './api-errors/publishing';
import { rosterErrors } from './api-errors/roster';
import { swapErrors } from './api-errors/swaps';

/** Each way in which the API says no: its HTTP status and its English sentence. */
const apiErrors = {
  ...commonErrors,
  ...accountErrors,
  ...memberErrors,
  ...rosterErrors,
  ...swapErrors,
  ...importErrors,
  ...cardErrors,
  ...mediaErrors,
  ...publishingErrors,
} satisfies Record<string, readonly [number, string]>;

export type ApiErrorCode = keyof typeof apiErrors;

export const isApiErrorCode = (code: string): code is ApiErrorCode =>
  Object.hasOwn(apiErrors, code);

/** Thrown by the server's services, and thrown again in the app when the answer arrives. */
export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ApiErrorCode,
    /** Fills the sentence's `{{blanks}}`, here and in the app's translations. */
    readonly details?: Record<string, unknown>,
  ) {
    const [status, sentence] = apiErrors[code];
    super(sentence.replace(/{{(\w+)}}/g, (_, name: string) => String(details?.[name])));
    this.status = status;
  }
}

export function isApiError(error: unknown, code?: ApiErrorCode): error is ApiError {
  return error instanceof ApiError && (code === undefined || error.code === code);
}
