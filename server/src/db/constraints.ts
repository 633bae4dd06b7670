import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { ApiError, type ApiErrorCode } from '@tanawub/shared/api-errors';
import { QueueTimeoutError } from './wait-queue';

const errorCodesByConstraint: Record<string, ApiErrorCode> = {
  groups_name_unique: 'group_exists',
  members_number_unique: 'number_taken',
  members_group_id_groups_id_fk: 'unknown_group',
  users_member_unique: 'member_already_linked',
  users_member_id_members_id_fk: 'unknown_member',
  users_group_id_groups_id_fk: 'unknown_group',
  users_confirmed_email_unique: 'email_taken',
  shifts_assignee_id_members_id_fk: 'unknown_member',
  cards_one_open: 'card_open',
};

const FOREIGN_KEY_VIOLATION = '23503';
const LOCK_NOT_AVAILABLE = '55P03';

function getDatabaseError(error: unknown): pg.DatabaseError | undefined {
  if (error instanceof DrizzleQueryError && error.cause instanceof pg.DatabaseError)
    return error.cause;
}

export const isForeignKeyViolation = (error: unknown) =>
  getDatabaseError(error)?.code === FOREIGN_KEY_VIOLATION;

export const isLockTimeout = (error: unknown) =>
  error instanceof QueueTimeoutError || getDatabaseError(error)?.code === LOCK_NOT_AVAILABLE;

/** Returns the API error for a violation of a known constraint, or undefined for any other error. */
export function mapConstraintError(error: unknown): ApiError | undefined {
  const constraint = getDatabaseError(error)?.constraint ?? '';
  const code = errorCodesByConstraint[constraint];
  if (code) return new ApiError(code);
  // The account was deleted during a sign-in or an import.
  if (constraint.endsWith('_users_id_fk')) return new ApiError('signed_out');
  return constraint.endsWith('_pkey') ? new ApiError('id_taken') : undefined;
}
