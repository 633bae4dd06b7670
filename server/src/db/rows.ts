import { sql, type Column } from 'drizzle-orm';
import { ApiError, type ApiErrorCode } from '@tanawub/shared/api-errors';

/** The first row of a result, or an API error when there is none. */
export function getFirstOrThrow<Row>(rows: Row[], otherwise: ApiErrorCode = 'not_found'): Row {
  const [row] = rows;
  if (row === undefined) throw new ApiError(otherwise);
  return row;
}

/** Like `inArray`, with one parameter however long the list is. */
export const matchAny = (column: Column, values: Iterable<string>) =>
  sql`${column} = any(${sql.param([...values])})`;

/** Keeps a statement well under PostgreSQL's 65,535 parameters. */
export const ROWS_PER_STATEMENT = 500;
