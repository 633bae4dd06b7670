import { isDeepStrictEqual } from 'node:util';
import { ApiError } from '@tanawub/shared/api-errors';

/** A repeated create is saved as an edit of this version, so it cannot undo a later edit. */
export const FIRST_VERSION = 1;

/**
 * Returns whether saving `values` would change `row`. An undefined value changes nothing.
 * Callers check this before the version, so that the retry of a successful save succeeds.
 */
export function hasChanges<Row extends object>(row: Row, values: Partial<NoInfer<Row>>): boolean {
  return Object.entries(values).some(
    ([key, value]) => value !== undefined && !isDeepStrictEqual(value, row[key as keyof Row]),
  );
}

/** Throws `item_changed` if `expected` is given and is not the stored value. */
export function assertCurrent<Value>(stored: Value, expected: Value | undefined): void {
  if (expected !== undefined && expected !== stored) throw new ApiError('item_changed');
}
