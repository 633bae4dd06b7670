import { getTableColumns, sql, type Column } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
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

/**
 * For `insert(table).select(...)`. It sends `rows` as one parameter, which costs a fraction of the
 * CPU time that `values(rows)` spends on a parameter per cell.
 */
export function selectRows<Table extends PgTable>(table: Table, rows: Table['$inferSelect'][]) {
  const columns = Object.entries(getTableColumns(table)).map(
    ([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  return sql`select * from json_to_recordset(${JSON.stringify(rows)}) as input(${sql.join(columns, sql`, `)})`;
}

/** Keeps a statement well under PostgreSQL's 65,535 parameters. */
export const ROWS_PER_STATEMENT = 500;
