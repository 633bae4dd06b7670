import { inflateRawSync } from 'node:zlib';
import { ApiError } from '@tanawub/shared/api-errors';
import { IMPORT_MAX_UNPACKED_BYTES } from '@tanawub/shared/imports';

const END_OF_DIRECTORY = Buffer.from('504b0506', 'hex');
const DEFLATE_METHOD = 8;

/** Yields each entry's compressed data. The offsets are those of the ZIP format's fixed headers. */
function* listDeflatedEntries(archive: Buffer): Generator<Buffer> {
  const trailer = archive.lastIndexOf(END_OF_DIRECTORY);
  const entryCount = archive.readUInt16LE(trailer + 8);
  let entry = archive.readUInt32LE(trailer + 16);
  const sumLengths = (...offsets: number[]) =>
    offsets.reduce((sum, offset) => sum + archive.readUInt16LE(offset), 0);

  for (let index = 0; index < entryCount; index += 1) {
    const header = archive.readUInt32LE(entry + 42);
    if (archive.readUInt16LE(header + 8) === DEFLATE_METHOD)
      yield archive.subarray(header + 30 + sumLengths(header + 26, header + 28));
    entry += 46 + sumLengths(entry + 28, entry + 30, entry + 32);
  }
}

function inflateEntry(data: Buffer, maxBytes: number): Buffer | undefined {
  try {
    return inflateRawSync(data, { maxOutputLength: maxBytes });
  } catch (error) {
    if (error instanceof RangeError) return undefined;
    throw error;
  }
}

/**
 * Yields the inflated entries, and throws once they exceed the limit: their declared sizes can be
 * false. SheetJS has no such limit, and its buffers are outside a worker's capped heap.
 */
export function* inflateEntries(archive: Buffer): Generator<Buffer> {
  let remainingBytes = IMPORT_MAX_UNPACKED_BYTES;
  for (const data of listDeflatedEntries(archive)) {
    const entry = inflateEntry(data, remainingBytes);
    if (!entry) throw new ApiError('file_unpacks_too_large');
    remainingBytes -= entry.length;
    yield entry;
  }
}
