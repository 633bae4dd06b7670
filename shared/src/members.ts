import * as z from 'zod';
import { id, instant, line, text } from './fields';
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
export const memberList = z.object({ members: z.array(member) });
export const memberFilter = z.object({ groupId: id.optional() });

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

/** A pending account, with the records that are likely to be its owner's. */
export const applicant = z.object({
  id,
  email: z.string(),
  fullName: z.string(),
  memberStatus,
  hospital: z.string(),
  service: z.string(),
  groupId: id.nullable(),
  createdAt: instant,
  suggestions: z.array(member),
});
export type Applicant = z.infer<typeof applicant>;
export const applicantList = z.object({ users: z.array(applicant) });

export const linkInput = z.union([z.object({ memberId: id }), z.object({ member: memberInput })]);
export type LinkInput = z.infer<typeof linkInput>;
