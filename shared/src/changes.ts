import * as z from 'zod';
import { SECOND } from './time';

/** What `GET /changes` reports. The phone's query keys start with the same words. */
export const changeTopics = [
  'account',
  'roster',
  'swaps',
  'notifications',
  'notes',
  'documents',
  'news',
  'association',
  'offers',
] as const;
export type ChangeTopic = (typeof changeTopics)[number];

/** The longest time for which the server holds `GET /changes?cursor=`. */
export const CHANGES_MAX_WAIT = 25 * SECOND;

export const changesQuery = z.object({ cursor: z.string().max(500).optional() });

export const changes = z.object({
  cursor: z.string(),
  /** Absent from the response to a request without a cursor. */
  topics: z.array(z.enum(changeTopics)).optional(),
});
export type Changes = z.infer<typeof changes>;
