import { sql, type Column } from 'drizzle-orm';
import { Refusal, type RefusalCode } from '@tanawub/shared/refusals';

/** The first row of a result, or a refusal when there is none. */
export function one<Row>(rows: Row[], otherwise: RefusalCode = 'not_found'): Row {
  const [row] = rows;
  if (row === undefined) throw new Refusal(otherwise);
  return row;
}

/** Like `inArray`, with one parameter however long the list is. */
export const among = (column: Column, values: Iterable<string>) =>
  sql`${column} = any(${sql.param([...values])})`;

/** Keeps a statement well under PostgreSQL's 65,535 parameters. */
export const ROWS_PER_STATEMENT = 500;
