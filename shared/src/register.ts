// Contracts of the officer routes that administer groups, member records and accounts.
import * as z from 'zod';
import { user } from './accounts';
import { reviewedCard } from './cards';
import { id, instant, line, text } from './fields';
import { member, memberInput, memberStatus, type Member } from './members';
import { PAGE_SIZE, pageFilter, searchFilter } from './paging';
import { shift } from './roster';

export const MAX_BATCH_SIZE = 1000;

/** The version that the officer saw. Without it, an edit applies whatever has changed since. */
const baseVersion = z.int32().optional();

export const groupInput = z.object({
  id: id.optional(),
  hospital: line(120),
  service: line(120),
  name: line(120),
  version: baseVersion,
});
export type GroupInput = z.infer<typeof groupInput>;

export const memberEditInput = memberInput.extend({ version: baseVersion });
export type MemberEditInput = z.infer<typeof memberEditInput>;

export const mergeInput = z.object({ intoId: id });

/** The fields of an account that officers can read. */
export const accountSummary = user.omit({
  authId: true,
  locale: true,
  pushEnabled: true,
  offersMuted: true,
  calendarSync: true,
  calendarId: true,
  calendarReminder: true,
});
export type AccountSummary = z.infer<typeof accountSummary>;
export const accountList = z.object({ users: z.array(accountSummary) });

const linkedAccount = user.pick({ id: true, email: true, role: true, status: true });
export type LinkedAccount = z.infer<typeof linkedAccount>;

export const memberWithAccount = member.extend({
  version: z.int(),
  /** The record's last account was suspended when it was deleted or unlinked. */
  suspended: z.boolean(),
  account: linkedAccount.nullable(),
});
export type MemberWithAccount = z.infer<typeof memberWithAccount>;
export const memberList = z.object({ members: z.array(memberWithAccount) });

export const memberOverview = z.object({
  /** The latest card or request of the record's account. */
  card: reviewedCard.nullable(),
  nextShifts: z.array(shift),
  /** Of the current month, in all groups. */
  monthTotal: z.object({ shiftCount: z.int(), minutes: z.int() }),
  /** The names in roster files that imports resolve to this record. */
  spellings: z.array(z.object({ spelling: z.string(), createdAt: instant })),
  isDeletable: z.boolean(),
});
export type MemberOverview = z.infer<typeof memberOverview>;

export const spellingFilter = z.object({ spelling: text(500) });
export const nameFilter = z.object({ fullName: text(200) });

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

/** An account with a submitted profile and no member record. */
export const applicant = accountSummary.extend({
  /**
   * Set only if the applicant is pending, has no suspended match, and names a group that has one
   * unlinked record and one applicant with this name.
   */
  exactMatch: member.nullable(),
  /** A suspended record of any group has this name. */
  hasSuspendedMatch: z.boolean(),
});
export type Applicant = z.infer<typeof applicant>;
export const applicantList = z.object({ users: z.array(applicant) });

/** True if `account` has a profile, and its status is not that of `record`. */
export const hasStatusConflict = (account: AccountSummary, record: Member) =>
  account.hospital !== '' && account.memberStatus !== record.memberStatus;

/** A refused applicant is an account with the status `suspended` and no member record. */
export const applicantStatuses = ['pending', 'suspended'] as const;

export const applicantFilter = pageFilter.extend({
  status: z.enum(applicantStatuses).default('pending'),
  limit: z.coerce.number().pipe(z.int().min(1).max(MAX_BATCH_SIZE)).default(PAGE_SIZE),
});
export type ApplicantFilter = z.infer<typeof applicantFilter>;

/** `memberStatus` replaces the record's status. */
const linkTarget = z.object({ memberId: id, memberStatus: memberStatus.optional() });

export const linkInput = z.union([linkTarget, z.object({ member: memberInput })]);
export type LinkInput = z.infer<typeof linkInput>;

const accountLink = linkTarget.extend({ userId: id });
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

export const reviewCounts = z.object({
  applicantCount: z.int(),
  cardRequestCount: z.int(),
  oldestCardRequestAt: instant.nullable(),
  /** The number of cards that `GET /cards?status=duplicate` lists. */
  duplicateNumberCount: z.int(),
});
export type ReviewCounts = z.infer<typeof reviewCounts>;
