import { NetworkError } from './api/client';

/** Logs an error that the user is not shown. A NetworkError already shows as the Offline banner. */
export function logError(operation: string, error: unknown): void {
  if (!(error instanceof NetworkError)) console.warn(`Failed to ${operation}`, error);
}
