import type * as z from 'zod';
import { isApiError } from '@tanawub/shared/api-errors';
import { nothing, type Api } from './client';

export interface PublishingEndpoints<Item, Input> {
  /** Resolves with null if the item was removed, or is no longer visible to the user. */
  find(api: Api, id: string): Promise<Item | null>;
  create(api: Api, id: string, input: Input): Promise<Item>;
  edit(api: Api, id: string, input: Input): Promise<Item>;
  remove?(api: Api, id: string): Promise<void>;
}

export function createPublishingEndpoints<Item, Input>(
  path: string,
  schema: z.ZodType<Item>,
): PublishingEndpoints<Item, Input> {
  return {
    find: (api, id) =>
      api.get(schema, `${path}/${id}`).catch((error: unknown) => {
        if (isApiError(error, 'not_found')) return null;
        throw error;
      }),
    create: (api, id, input) => api.post(schema, path, { ...input, id }),
    edit: (api, id, input) => api.put(schema, `${path}/${id}`, input),
    remove: (api, id) => api.delete(nothing, `${path}/${id}`),
  };
}
