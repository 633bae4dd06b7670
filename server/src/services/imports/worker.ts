import { isApiError, type ApiError } from '@tanawub/shared/api-errors';
import { decodeSpreadsheet } from './decode';
import { extractRoster, type ExtractionOptions } from './extract';

export type TaskResult<Value> = { value: Value } | { error: Pick<ApiError, 'code' | 'details'> };

/** Returns an ApiError as data, since an error loses its class and fields between threads. */
function createTask<Input, Value>(operation: (input: Input) => Value) {
  return (input: Input): TaskResult<Value> => {
    try {
      return { value: operation(input) };
    } catch (error) {
      if (!isApiError(error)) throw error;
      return { error: { code: error.code, details: error.details } };
    }
  };
}

export const decode = createTask(decodeSpreadsheet);

export const extract = createTask(
  ({ bytes, ...options }: ExtractionOptions & { bytes: Uint8Array }) =>
    extractRoster(decodeSpreadsheet(bytes), options),
);
