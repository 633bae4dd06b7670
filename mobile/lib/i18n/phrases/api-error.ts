import type { ApiErrorCode } from '@tanawub/shared/api-errors';
import type { Phrases } from '../phrase';
import { accountErrors } from './api-errors/accounts';
import { cardErrors } from './api-errors/cards';
import { commonErrors } from './api-errors/common';
import { importErrors } from './api-errors/imports';
import { mediaErrors } from './api-errors/media';
import { memberErrors } from './api-errors/members';
import { publishingErrors } from './api-errors/publishing';
import { rosterErrors } from './api-errors/roster';
import { swapErrors } from './api-errors/swaps';

export const apiError = {
  ...accountErrors,
  ...cardErrors,
  ...commonErrors,
  ...importErrors,
  ...mediaErrors,
  ...memberErrors,
  ...publishingErrors,
  ...rosterErrors,
  ...swapErrors,
} satisfies Phrases<ApiErrorCode>;
