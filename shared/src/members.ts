import * as z from 'zod';
import { id, line, text } from './fields';
import { latinDigits, plainText } from './spelling';

export const memberStatuses = ['resident', 'assistant'] as const;
export const memberStatus = z.enum(memberStatuses);
export type MemberStatus = z.infer<typeof memberStatus>;

export const group = z.object({
  id,
  name: z.string(),
  service: z.string(),
  hospital: z.string(),
  /** Only in responses of the group routes. */
  version: z.int().optional(),
});
export type Group = z.infer<typeof group>;
export const groupList = z.object({ groups: z.array(group) });

/** Equal for two groups whose names differ only in case, accents or punctuation. */
export const getGroupKey = ({ hospital, service, name }: Omit<Group, 'id'>) =>
  [hospital, service, name].map(plainText).join('|');

/** An entry of the association's register. It exists with or without an account. */
export const member = z.object({
  id,
  fullName: z.string(),
  memberStatus,
  groupId: id,
  memberNumber: z.string().nullable(),
  userId: id.nullable(),
});
export type Member = z.infer<typeof member>;

export const memberInput = z.object({
  id: id.optional(),
  fullName: line(120),
  memberStatus,
  groupId: id,
  memberNumber: text(40)
    .nullish()
    .transform((number) => latinDigits(number ?? '').trim() || null),
});
export type MemberInput = z.infer<typeof memberInput>;
