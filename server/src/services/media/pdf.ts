import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import { ApiError } from '@tanawub/shared/api-errors';
import { MINUTE, SECOND } from '@tanawub/shared/time';
import { pdfWorkerUrl } from '../../paths';
import type { PdfErrorCode } from './pdf-worker';

const CHECK_TIMEOUT = 45 * SECOND;

/** Parsing a large or damaged PDF can take seconds, so it runs in a thread that starts on demand. */
const pool = new Piscina<Uint8Array, PdfErrorCode | undefined>({
  filename: pdfWorkerUrl,
  name: 'findPdfError',
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: MINUTE,
  execArgv: [],
  resourceLimits: { maxOldGenerationSizeMb: 256 },
});

/** Keeps the time in the queue out of CHECK_TIMEOUT. */
const limitChecks = pLimit(1);

/** An edited PDF has several `%%EOF` markers, so no object may follow the last one. */
function isTruncated(pdf: Buffer): boolean {
  const endOffset = pdf.lastIndexOf('%%EOF');
  return endOffset === -1 || pdf.includes(' obj', endOffset);
}

/** Throws an ApiError that names the cause if the app's viewer could not show all of `pdf`. */
export async function requireReadablePdf(pdf: Buffer): Promise<void> {
  if (isTruncated(pdf)) throw new ApiError('pdf_truncated');
  const errorCode = await limitChecks(() => {
    const signal = AbortSignal.timeout(CHECK_TIMEOUT);
    return pool.run(pdf, { signal }).catch((error: NodeJS.ErrnoException) => {
      const exceedsLimit = signal.aborted || error.code === 'ERR_WORKER_OUT_OF_MEMORY';
      throw exceedsLimit ? new ApiError('pdf_damaged') : error;
    });
  });
  if (errorCode) throw new ApiError(errorCode);
}
