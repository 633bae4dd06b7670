import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream } from 'pino';

/** Keeps users' values out of the log: Drizzle's own message lists the query's parameters. */
function describe(error: unknown): unknown {
  if (error instanceof DrizzleQueryError)
    return { query: error.query, cause: describe(error.cause) };
  if (!(error instanceof Error)) return String(error);
  return { code: 'code' in error ? error.code : undefined, stack: error.stack };
}

export function createLog(level: string, destination?: DestinationStream) {
  return pino({ level, serializers: { error: describe } }, destination);
}
