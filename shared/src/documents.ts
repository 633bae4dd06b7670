import * as z from 'zod';
import { id, instant, line } from './fields';

export const groupDocument = z.object({
  id,
  /** The reader's group, or the first of `groupIds`. */
  groupId: id,
  groupIds: z.array(id),
  folder: z.string(),
  title: z.string(),
  fileKey: id,
  mime: z.string(),
  sizeBytes: z.int(),
  version: z.int(),
  updatedAt: instant,
});
export type GroupDocument = z.infer<typeof groupDocument>;
export const documentList = z.object({ documents: z.array(groupDocument) });

export const documentInput = z.object({
  id: id.optional(),
  groupIds: z.array(id).min(1).max(1000),
  folder: line(60),
  title: line(160),
  fileKey: id,
});
export type DocumentInput = z.infer<typeof documentInput>;

export const documentEdit = documentInput
  .omit({ id: true })
  .extend({ version: z.int().optional(), expectedUpdatedAt: instant.optional() });
export type DocumentEdit = z.infer<typeof documentEdit>;
