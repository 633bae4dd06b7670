import { eq } from 'drizzle-orm';
import { isOfficer, type User } from '@tanawub/shared/accounts';
import type { ImageSize } from '@tanawub/shared/media';
import { Refusal } from '@tanawub/shared/refusals';
import type { Context } from '../../context';
import { one } from '../../db/rows';
import { media } from '../../db/schema/media';
import { fileNameOf } from './store';

export async function findReadableFile(
  { db }: Context,
  reader: User | undefined,
  key: string,
  size: ImageSize,
) {
  const row = one(await db.select().from(media).where(eq(media.key, key)));
  if (!isOfficer(reader) && row.uploaderId !== reader?.id)
    throw new Refusal(reader ? 'not_found' : 'signed_out');
  return { name: fileNameOf(key, size), mime: row.mime, isPublic: false };
}
