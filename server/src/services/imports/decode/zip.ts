import { inflateRawSync } from 'node:zlib';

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

/**
 * Inflates the entries, since their declared sizes can be false. SheetJS has no such limit, and
 * its buffers are outside the heap that a worker's memory cap covers.
 */
export function exceedsUnpackedSize(archive: Buffer, maxBytes: number): boolean {
  let remainingBytes = maxBytes;
  for (const data of listDeflatedEntries(archive)) {
    try {
      remainingBytes -= inflateRawSync(data, { maxOutputLength: remainingBytes + 1 }).length;
    } catch (error) {
      if (error instanceof RangeError) return true;
      throw error;
    }
    if (remainingBytes < 0) return true;
  }
  return false;
}
