import type { DocumentData, DocumentRecord } from '@hubmile/core/records/document';
import { desc, eq, getTableColumns, inArray, isNull, sql } from 'drizzle-orm';
import { differenceBy } from 'es-toolkit';
import type { Executor } from '../database';
import type { RecordWriter } from '../recordWriter';
import { localFiles } from '../schema/local';
import { documents } from '../schema/records';
import { countRows } from './sqlHelpers';

export type DocumentParent = Pick<DocumentData, 'parentType' | 'parentId'>;

/** A saved or staged document. `fileName` is `null` when the file is on another device. */
export type Attachment = Omit<DocumentRecord, keyof DocumentParent> & { fileName: string | null };

const ATTACHMENT_COLUMNS = { ...getTableColumns(documents), fileName: localFiles.fileName };
const LOCAL_FILE_JOIN = eq(localFiles.documentId, documents.id);

export async function listAttachments(db: Executor, parentIds: string[]): Promise<(Attachment & DocumentParent)[]> {
  return db
    .select(ATTACHMENT_COLUMNS)
    .from(documents)
    .leftJoin(localFiles, LOCAL_FILE_JOIN)
    .where(inArray(documents.parentId, parentIds));
}

export async function listLocalAttachments(db: Executor, limit: number): Promise<(Attachment & DocumentParent)[]> {
  return db
    .select(ATTACHMENT_COLUMNS)
    .from(localFiles)
    .innerJoin(documents, LOCAL_FILE_JOIN)
    .orderBy(desc(sql`${localFiles}.rowid`))
    .limit(limit);
}

export function countLocalFiles(db: Executor): Promise<number> {
  return countRows(db, localFiles);
}

/** Two devices can each attach a receipt while offline. The one with a file here is preferred. */
export function selectReceipt<Item extends Attachment>(attachments: Item[]): Item | undefined {
  const receipts = attachments.filter((attachment) => attachment.role === 'receipt');
  return receipts.find((receipt) => receipt.fileName !== null) ?? receipts[0];
}

/** A new receipt replaces the previous one. */
export function addAttachment(attachments: Attachment[], added: Attachment): Attachment[] {
  return [...attachments.filter(({ role }) => role !== 'receipt' || added.role !== 'receipt'), added];
}

interface AttachmentChanges {
  previous: Attachment[];
  next: Attachment[];
}

/** Writes only the difference between `previous` and `next`, so documents that a sync added meanwhile are kept. */
export async function saveAttachments(
  db: Executor,
  records: RecordWriter,
  parent: DocumentParent,
  { previous, next }: AttachmentChanges,
): Promise<void> {
  const added = differenceBy(next, previous, (attachment) => attachment.id);
  const removed = differenceBy(previous, next, (attachment) => attachment.id);
  await records.deleteRecords(
    db,
    'document',
    removed.map((attachment) => attachment.id),
  );
  await records.saveRecords(
    db,
    'document',
    added.map((attachment) => ({ ...attachment, ...parent })),
  );
  for (const { id, fileName } of added) {
    if (fileName) await db.insert(localFiles).values({ documentId: id, fileName }).onConflictDoNothing();
  }
}

/**
 * Only the device that holds a file deletes its document with the parent. A later edit on that device undoes the
 * parent's deletion, and the only copy of the receipt must then still exist.
 */
export async function deleteLocalAttachments(db: Executor, records: RecordWriter, parentIds: string[]): Promise<void> {
  const localAttachments = (await listAttachments(db, parentIds)).filter(({ fileName }) => fileName !== null);
  await records.deleteRecords(
    db,
    'document',
    localAttachments.map(({ id }) => id),
  );
}

export async function deleteWithAttachments(
  db: Executor,
  records: RecordWriter,
  { parentType, parentId }: DocumentParent,
): Promise<void> {
  await deleteLocalAttachments(db, records, [parentId]);
  await records.deleteRecords(db, parentType, [parentId]);
}

export async function listLocalFileNames(db: Executor): Promise<string[]> {
  return (await db.select({ fileName: localFiles.fileName }).from(localFiles)).map((row) => row.fileName);
}

export async function hasLocalFile(db: Executor, documentId: string): Promise<boolean> {
  return (await countRows(db, localFiles, eq(localFiles.documentId, documentId))) > 0;
}

export async function listFilesOfDeletedDocuments(db: Executor): Promise<(typeof localFiles.$inferSelect)[]> {
  return db
    .select(getTableColumns(localFiles))
    .from(localFiles)
    .leftJoin(documents, LOCAL_FILE_JOIN)
    .where(isNull(documents.id));
}

export async function deleteLocalFileRow(db: Executor, documentId: string): Promise<void> {
  await db.delete(localFiles).where(eq(localFiles.documentId, documentId));
}
