// Contracts of the officer routes that administer groups, member records and accounts.
import * as z from 'zod';
import { user } from './accounts';
import { id, line } from './fields';
import { member, memberInput } from './members';
import { pageFilter, searchFilter } from './paging';

const MAX_BATCH_SIZE = 1000;

export const groupInput = z.object({
  id: id.optional(),
  hospital: line(120),
  service: line(120),
  name: line(120),
});
export type GroupInput = z.infer<typeof groupInput>;

/** The fields of an account that officers can read. */
export const accountSummary = user.omit({
  authId: true,
  locale: true,
  pushEnabled: true,
  calendarSync: true,
  calendarId: true,
  calendarReminder: true,
});
export type AccountSummary = z.infer<typeof accountSummary>;
export const accountList = z.object({ users: z.array(accountSummary) });

const linkedAccount = user.pick({ id: true, email: true, role: true, status: true });
export type LinkedAccount = z.infer<typeof linkedAccount>;

export const memberWithAccount = member.extend({ account: linkedAccount.nullable() });
export type MemberWithAccount = z.infer<typeof memberWithAccount>;
export const memberList = z.object({ members: z.array(memberWithAccount) });

export const accountFilters = ['active', 'none', 'suspended'] as const;

export const memberFilter = searchFilter.extend({
  groupId: id.optional(),
  account: z.enum(accountFilters).optional(),
});
export type MemberFilter = z.infer<typeof memberFilter>;

export const moveInput = z.object({
  memberIds: z.array(id).min(1).max(MAX_BATCH_SIZE),
  groupId: id,
});
export type MoveInput = z.infer<typeof moveInput>;

export const suggestionList = z.object({ members: z.array(member) });

/** An account with a submitted profile and no member record. */
export const applicant = accountSummary.extend({
  /** Set only if the applicant's group has one unlinked record and one applicant with this name. */
  exactMatch: member.nullable(),
});
export type Applicant = z.infer<typeof applicant>;
export const applicantList = z.object({ users: z.array(applicant) });

/** A refused applicant is an account with the status `suspended` and no member record. */
export const applicantStatuses = ['pending', 'suspended'] as const;

export const applicantFilter = pageFilter.extend({
  status: z.enum(applicantStatuses).default('pending'),
});
export type ApplicantFilter = z.infer<typeof applicantFilter>;

export const linkInput = z.union([z.object({ memberId: id }), z.object({ member: memberInput })]);
export type LinkInput = z.infer<typeof linkInput>;

const accountLink = z.object({ userId: id, memberId: id });
export type AccountLink = z.infer<typeof accountLink>;
export const batchLinkInput = z.object({ links: z.array(accountLink).min(1).max(MAX_BATCH_SIZE) });

export const accountActions = [
  'refuse',
  'unlink',
  'suspend',
  'restore',
  'promote',
  'demote',
] as const;
export type AccountAction = (typeof accountActions)[number];

export const reviewCounts = z.object({ applicantCount: z.int(), cardRequestCount: z.int() });
export type ReviewCounts = z.infer<typeof reviewCounts>;
