import { getYearRange, type CalendarDate, type DateRange } from '@hubmile/core/calendar/calendarDate';
import { formatCsv, formatCsvRows } from '@hubmile/core/csv/formatCsv';
import { EXPENSE_SHEET, FUEL_SHEET, LOAD_SHEET, TRIP_SHEET, type RecordSheet } from '@hubmile/core/csv/recordSheets';
import { splitIntoBatches } from '../../db/batches';
import type { Database, Executor } from '../../db/database';
import { listAttachments, type Attachment, type DocumentParent } from '../../db/repositories/documentRepository';
import { listExpensesInRange } from '../../db/repositories/expenseRepository';
import {
  listDocumentParents,
  listExpensesWithReimbursements,
  listLoadsInRange,
  listYearsWithRecords,
} from '../../db/repositories/exportRepository';
import { listShiftsInRange } from '../../db/repositories/shiftRepository';
import type { FileReference } from '../../device/files';
import type { AccountContext } from '../account/accountContext';
import type { DocumentService } from './documentService';
import { createZipWriter, type ZipWriter } from './zipWriter';

type ExportContext = AccountContext & { documents: DocumentService };
type SheetReader<Item> = (db: Executor, dates: DateRange) => Promise<Item[]>;

const DOCUMENTS_HEADER = ['Date', 'Record type', 'Record id', 'Role', 'Name', 'File'];
const MISSING_FILE_NOTE = 'Stored on another device';
/** The sheets are quick, so nearly all of the progress is the files. */
const SHEETS_PERCENT = 10;

function addSheet<Item>(
  zip: ZipWriter,
  database: Database,
  periods: DateRange[],
  sheet: RecordSheet<Item>,
  readItems: SheetReader<Item>,
): Promise<void> {
  return zip.addText(sheet.fileName, async (appendText) => {
    appendText(formatCsv(sheet.header, []));
    for (const dates of periods) {
      const items = await database.read((db) => readItems(db, dates));
      appendText(formatCsvRows(items.flatMap((item) => sheet.buildRows(item))));
    }
  });
}

interface ExportedDocument extends Attachment, DocumentParent {
  date: CalendarDate;
  /** `null` when the file is on another device. */
  entry: { uri: string; path: string } | null;
}

/** Visits the documents a batch at a time, so that memory does not depend on their number. */
async function visitDocuments(
  { database, documents }: ExportContext,
  periods: DateRange[],
  visit: (document: ExportedDocument) => Promise<void> | void,
): Promise<void> {
  for (const dates of periods) {
    for (const parents of splitIntoBatches(await database.read((db) => listDocumentParents(db, dates)))) {
      const datesById = new Map(parents.map(({ id, date }) => [id, date]));
      for (const attachment of await database.read((db) => listAttachments(db, [...datesById.keys()]))) {
        const date = datesById.get(attachment.parentId) ?? '';
        const file = await documents.findFile(attachment);
        const directory = attachment.role === 'receipt' ? 'receipts' : 'documents';
        await visit({
          ...attachment,
          date,
          entry: file && { uri: file.uri, path: `${directory}/${date} ${attachment.id.slice(0, 8)} ${file.name}` },
        });
      }
    }
  }
}

/** Adds an index of all documents, then the files on this device. Returns how many files are elsewhere. */
async function addDocuments(
  zip: ZipWriter,
  context: ExportContext,
  periods: DateRange[],
  onProgress: (percent: number) => void,
): Promise<number> {
  const fileCounts = { local: 0, missing: 0, added: 0 };
  await zip.addText('documents.csv', async (appendText) => {
    appendText(formatCsv(DOCUMENTS_HEADER, []));
    await visitDocuments(context, periods, ({ date, parentType, parentId, role, name, entry }) => {
      fileCounts[entry ? 'local' : 'missing'] += 1;
      appendText(formatCsvRows([[date, parentType, parentId, role, name, entry?.path ?? MISSING_FILE_NOTE]]));
    });
  });

  await visitDocuments(context, periods, async ({ entry }) => {
    if (!entry) return;
    zip.addFile(entry.path, await context.device.files.readBytes(entry.uri));
    fileCounts.added += 1;
    onProgress(SHEETS_PERCENT + Math.floor(((100 - SHEETS_PERCENT) * fileCounts.added) / fileCounts.local));
  });
  return fileCounts.missing;
}

/** Writes one ZIP of a year's records, or of all of them, a year at a time. It never reads track points. */
export async function exportRecords(
  context: ExportContext,
  year: number | 'all',
  onProgress: (percent: number) => void,
): Promise<{ file: FileReference; missingFileCount: number }> {
  const { device, database } = context;
  onProgress(0);
  const periods = (year === 'all' ? await database.read(listYearsWithRecords) : [year]).map(getYearRange);
  const name = `hubmile-records-${year}.zip`;
  const output = await device.files.createTemporaryFile(name);
  try {
    const zip = createZipWriter(output);
    await addSheet(zip, database, periods, TRIP_SHEET, listShiftsInRange);
    await addSheet(zip, database, periods, FUEL_SHEET, listExpensesInRange);
    await addSheet(zip, database, periods, EXPENSE_SHEET, listExpensesWithReimbursements);
    await addSheet(zip, database, periods, LOAD_SHEET, listLoadsInRange);
    onProgress(SHEETS_PERCENT);
    const missingFileCount = await addDocuments(zip, context, periods, onProgress);
    zip.finishArchive();
    return { file: { uri: output.close(), name, mime: 'application/zip' }, missingFileCount };
  } catch (error) {
    // A partial archive may be what filled the disk.
    await device.files.deleteTemporaryFile(output.close());
    throw error;
  }
}
