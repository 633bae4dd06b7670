import type * as z from 'zod';
import { nothing, type Api } from './client';

/** The three writes that everything published has. */
export function publishingAt<Item, Input>(path: string, shape: z.ZodType<Item>) {
  return {
    create: (api: Api, id: string, input: Input) => api.post(shape, path, { ...input, id }),
    edit: (api: Api, id: string, input: Input) => api.put(shape, `${path}/${id}`, input),
    remove: (api: Api, id: string) => api.delete(nothing, `${path}/${id}`),
  };
}

export type Publishing<Input> = ReturnType<typeof publishingAt<unknown, Input>>;
