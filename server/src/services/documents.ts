import { randomUUID } from 'node:crypto';
import { arrayContains, desc, eq, getTableColumns, ne, sql } from 'drizzle-orm';
import { isActiveMember, isOfficer, type ActiveMember, type User } from '@tanawub/shared/accounts';
import { ApiError } from '@tanawub/shared/api-errors';
import type { DocumentInput, GroupDocument } from '@tanawub/shared/documents';
import { PAGE_SIZE } from '@tanawub/shared/paging';
import type { Context } from '../context';
import { matchAny, getFirstOrThrow } from '../db/rows';
import { documents } from '../db/schema/documents';
import { media } from '../db/schema/media';
import { groups } from '../db/schema/members';
import { requireMedia } from './media/store';

const selectDocuments = ({ db }: Context) =>
  db
    .select({
      ...getTableColumns(documents),
      groupId: sql<string>`${documents.groupIds}[1]`,
      mime: media.mime,
      sizeBytes: media.sizeBytes,
    })
    .from(documents)
    .innerJoin(media, eq(media.key, documents.fileKey));

const withId = async (context: Context, id: string): Promise<GroupDocument> =>
  getFirstOrThrow(await selectDocuments(context).where(eq(documents.id, id)));

export const sharedWith = ({ groupId }: ActiveMember) =>
  arrayContains(documents.groupIds, [groupId]);

export async function listDocuments(
  context: Context,
  reader: ActiveMember,
): Promise<GroupDocument[]> {
  const shared = await selectDocuments(context)
    .where(sharedWith(reader))
    .orderBy(documents.folder, documents.title);
  return shared.map((document) => ({ ...document, groupId: reader.groupId }));
}

export function listAllDocuments(context: Context, offset: number): Promise<GroupDocument[]> {
  return selectDocuments(context)
    .orderBy(desc(documents.updatedAt), desc(documents.id))
    .offset(offset)
    .limit(PAGE_SIZE);
}

export async function getDocument(
  context: Context,
  reader: User,
  id: string,
): Promise<GroupDocument> {
  if (isOfficer(reader)) return withId(context, id);
  if (!isActiveMember(reader)) throw new ApiError('members_only');
  return getFirstOrThrow(
    (await listDocuments(context, reader)).filter((document) => document.id === id),
  );
}

async function checked({ db, clock }: Context, input: DocumentInput) {
  const groupIds = [...new Set(input.groupIds)];
  if ((await db.$count(groups, matchAny(groups.id, groupIds))) < groupIds.length)
    throw new ApiError('unknown_group');
  await requireMedia(db, [input.fileKey], 'document');
  return { ...input, groupIds, updatedAt: clock().toISOString() };
}

export async function publishDocument(
  context: Context,
  { id = randomUUID(), ...input }: DocumentInput,
) {
  const values = { ...(await checked(context, input)), id, version: 1 };
  const [insertedRow] = await context.db
    .insert(documents)
    .values(values)
    .onConflictDoNothing()
    .returning();
  return insertedRow ? withId(context, id) : editDocument(context, id, input);
}

/** Only another file raises the version, so that a new title costs nobody a download. */
export async function editDocument(context: Context, id: string, input: DocumentInput) {
  const version = sql`${documents.version} + (${ne(documents.fileKey, input.fileKey)})::int`;
  const values = { ...(await checked(context, input)), id, version };
  await context.db.update(documents).set(values).where(eq(documents.id, id));
  return withId(context, id);
}

export async function removeDocument({ db }: Context, id: string): Promise<void> {
  await db.delete(documents).where(eq(documents.id, id));
}
