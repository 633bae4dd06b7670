import { randomUUID } from 'node:crypto';
import { and, arrayContains, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { isActiveMember, isOfficer, type ActiveMember, type User } from '@tanawub/shared/accounts';
import { ApiError } from '@tanawub/shared/api-errors';
import type { DocumentEdit, DocumentInput, GroupDocument } from '@tanawub/shared/documents';
import { PAGE_SIZE } from '@tanawub/shared/paging';
import type { Context } from '../context';
import { publishChanges } from '../db/changes';
import { matchAny, getFirstOrThrow } from '../db/rows';
import { documents } from '../db/schema/documents';
import { media } from '../db/schema/media';
import { groups } from '../db/schema/members';
import { getTopicRevision } from './changes/revision';
import { requireMedia } from './media/store';
import { createRevisionCache, encodeResponse, type TaggedResponse } from './revision-cache';
import { assertCurrent, FIRST_VERSION, hasChanges } from './versions';

const CACHE_MEGABYTES = 8;

const { publishedAt, ...responseColumns } = getTableColumns(documents);

const selectDocuments = ({ db }: Context) =>
  db
    .select({
      ...responseColumns,
      groupId: sql<string>`${documents.groupIds}[1]`,
      mime: media.mime,
      sizeBytes: media.sizeBytes,
    })
    .from(documents)
    .innerJoin(media, eq(media.key, documents.fileKey));

const requireDocument = async (context: Context, id: string): Promise<GroupDocument> =>
  getFirstOrThrow(await selectDocuments(context).where(eq(documents.id, id)));

export const matchSharedDocuments = ({ groupId }: ActiveMember) =>
  arrayContains(documents.groupIds, [groupId]);

async function listDocuments(context: Context, viewer: ActiveMember, filter?: SQL) {
  const rows = await selectDocuments(context)
    .where(and(matchSharedDocuments(viewer), filter))
    .orderBy(documents.folder, documents.title);
  return rows.map((document): GroupDocument => ({ ...document, groupId: viewer.groupId }));
}

/** A group's members share one cached body, since all open apps read it after a publication. */
export function createDocumentListReader(context: Context) {
  const cache = createRevisionCache(CACHE_MEGABYTES);
  return async (viewer: ActiveMember): Promise<TaggedResponse> => {
    const revision = await getTopicRevision(context.db, viewer.groupId, 'documents');
    return cache.loadValue(viewer.groupId, revision, async () =>
      encodeResponse({ documents: await listDocuments(context, viewer) }),
    );
  };
}

export function listAllDocuments(context: Context, offset: number): Promise<GroupDocument[]> {
  return selectDocuments(context)
    .orderBy(desc(documents.updatedAt), desc(documents.id))
    .offset(offset)
    .limit(PAGE_SIZE);
}

export async function getDocument(
  context: Context,
  viewer: User,
  id: string,
): Promise<GroupDocument> {
  if (isOfficer(viewer)) return requireDocument(context, id);
  if (!isActiveMember(viewer)) throw new ApiError('members_only');
  return getFirstOrThrow(await listDocuments(context, viewer, eq(documents.id, id)));
}

/** Checks that the groups and the file exist, and returns `input` without repeated groups. */
async function validateReferences({ db }: Context, input: Omit<DocumentInput, 'id'>) {
  const groupIds = [...new Set(input.groupIds)];
  if ((await db.$count(groups, matchAny(groups.id, groupIds))) < groupIds.length)
    throw new ApiError('unknown_group');
  await requireMedia(db, [input.fileKey], 'document');
  return { ...input, groupIds };
}

export async function publishDocument(
  context: Context,
  { id = randomUUID(), ...input }: DocumentInput,
) {
  const values = await validateReferences(context, input);
  const now = context.clock().toISOString();
  const isNew = await context.db.transaction(async (tx) => {
    const [insertedRow] = await tx
      .insert(documents)
      .values({ ...values, id, version: FIRST_VERSION, publishedAt: now, updatedAt: now })
      .onConflictDoNothing()
      .returning();
    publishChanges(tx, ['documents'], { groupIds: insertedRow?.groupIds });
    return insertedRow !== undefined;
  });
  if (isNew) return requireDocument(context, id);

  const rows = await context.db.select({ publishedAt }).from(documents).where(eq(documents.id, id));
  const expectedUpdatedAt = getFirstOrThrow(rows).publishedAt;
  return editDocument(context, id, { ...input, expectedUpdatedAt });
}

/**
 * Only another file raises `version`, so that a new title costs nobody a download. An edit of the
 * other fields is detected by `expectedUpdatedAt`.
 */
export async function editDocument(
  context: Context,
  id: string,
  { version, expectedUpdatedAt, ...input }: DocumentEdit,
) {
  const values = await validateReferences(context, input);
  await context.db.transaction(async (tx) => {
    const row = getFirstOrThrow(
      await tx.select().from(documents).where(eq(documents.id, id)).for('update'),
    );
    if (!hasChanges(row, values)) return;
    assertCurrent(row.version, version);
    assertCurrent(row.updatedAt, expectedUpdatedAt);
    await tx
      .update(documents)
      .set({
        ...values,
        version: values.fileKey === row.fileKey ? row.version : row.version + 1,
        updatedAt: context.clock().toISOString(),
      })
      .where(eq(documents.id, id));
    publishChanges(tx, ['documents'], { groupIds: [...row.groupIds, ...values.groupIds] });
  });
  return requireDocument(context, id);
}

export function removeDocument({ db }: Context, id: string): Promise<void> {
  return db.transaction(async (tx) => {
    const [deletedRow] = await tx.delete(documents).where(eq(documents.id, id)).returning();
    publishChanges(tx, ['documents'], { groupIds: deletedRow?.groupIds });
  });
}
