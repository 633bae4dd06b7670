import * as z from 'zod';
import { id, line, text } from './fields';
import { latinDigits } from './spelling';

export const memberStatuses = ['resident', 'assistant'] as const;
export const memberStatus = z.enum(memberStatuses);
export type MemberStatus = z.infer<typeof memberStatus>;

export const group = z.object({ id, name: z.string(), service: z.string(), hospital: z.string() });
export type Group = z.infer<typeof group>;
export const groupList = z.object({ groups: z.array(group) });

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
