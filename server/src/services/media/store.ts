import { randomUUID } from 'node:crypto';
import { and, eq, type SQL } from 'drizzle-orm';
import { isOfficer, type User } from '@tanawub/shared/accounts';
import { ApiError } from '@tanawub/shared/api-errors';
import {
  imageSizes,
  storedMedia,
  type MediaInput,
  type MediaPurpose,
  type StoredMedia,
} from '@tanawub/shared/media';
import type { Context } from '../../context';
import type { Executor } from '../../db/connection';
import { matchAny, getFirstOrThrow } from '../../db/rows';
import { media, type MediaRow } from '../../db/schema/media';
import { createRenditions } from './renditions';

export const getFileName = (key: string, size: string) => `${key}.${size}`;

const removeFiles = (context: Context, key: string) =>
  Promise.all(imageSizes.map((size) => context.media.remove(getFileName(key, size))));

/** Writes all of `files`, or leaves none: a full disk fails in the middle of a file. */
async function writeFiles(context: Context, key: string, files: Record<string, Buffer>) {
  try {
    for (const [size, content] of Object.entries(files))
      await context.media.write(getFileName(key, size), content);
  } catch (error) {
    await removeFiles(context, key);
    throw error;
  }
}

/** Creates MEDIA_DIR only before the first upload: later, its absence means an unmounted volume. */
export async function prepareMediaDirectory(context: Context): Promise<void> {
  const [anyRow] = await context.db.select({ key: media.key }).from(media).limit(1);
  try {
    if (!anyRow) await context.media.createDirectory();
    await context.media.checkAccess();
  } catch (cause) {
    throw new Error(`MEDIA_DIR must be an existing, writable directory. ${cause}`, { cause });
  }
}

export async function storeMedia(
  context: Context,
  uploader: User,
  input: MediaInput,
  bytes: Buffer,
): Promise<StoredMedia> {
  const { id: key = randomUUID(), purpose } = input;
  if (purpose !== 'card' && !isOfficer(uploader)) throw new ApiError('officers_only');
  const { mime, files } = await createRenditions(bytes, input);
  const row = {
    key,
    purpose,
    mime,
    uploaderId: uploader.id,
    sizeBytes: files.full.length,
    createdAt: context.clock().toISOString(),
  };

  return context.db.transaction(async (tx) => {
    // The row claims the key, so a repeated or a borrowed id never overwrites a file.
    const [insertedRow] = await tx.insert(media).values(row).onConflictDoNothing().returning();
    if (insertedRow) await writeFiles(context, key, files);
    const isOwnUpload = and(eq(media.key, key), eq(media.uploaderId, uploader.id));
    return storedMedia.parse(
      getFirstOrThrow(await tx.select().from(media).where(isOwnUpload), 'id_taken'),
    );
  });
}

/** The uploads that a record is about to name. A card's photo cannot be published, for one. */
export async function requireMedia(
  executor: Executor,
  keys: string[],
  purpose: MediaPurpose,
): Promise<MediaRow[]> {
  const rows = await executor
    .select()
    .from(media)
    .where(and(matchAny(media.key, keys), eq(media.purpose, purpose)));
  if (rows.length < new Set(keys).size) throw new ApiError('unknown_media');
  return rows;
}

/** The rows go only if their files do, so a failure leaves nothing that cannot be found again. */
export function eraseMedia(
  context: Context,
  executor: Executor,
  which: SQL | undefined,
): Promise<void> {
  return executor.transaction(async (tx) => {
    for (const { key } of await tx.delete(media).where(which).returning())
      await removeFiles(context, key);
  });
}
