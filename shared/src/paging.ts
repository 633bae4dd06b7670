import * as z from 'zod';
import { text } from './fields';

/** A page with fewer items than this is the last. */
export const PAGE_SIZE = 30;

export const pageFilter = z.object({
  offset: z.coerce.number().pipe(z.int32().nonnegative()).default(0),
});

export const searchFilter = pageFilter.extend({ q: text(200).default('') });
