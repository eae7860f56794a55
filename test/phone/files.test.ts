import { readFile, rename, rm } from 'node:fs/promises';
import { toCalendarDate } from '@hubmile/core/calendar/calendarDate';
import { readStatement } from '@hubmile/core/fuelCards/statement';
import { readStatementTable } from '@hubmile/core/fuelCards/statementTable';
import { adjustMiles, createMeasuredRow } from '@hubmile/core/mileage/shiftMiles';
import { range } from 'es-toolkit';
import { strFromU8, unzipSync } from 'fflate';
import { beforeEach, describe, expect, it } from 'vitest';
import { editorDraftValue } from '../../frontend/src/db/accountValues';
import { deleteWithAttachments, listAttachments } from '../../frontend/src/db/repositories/documentRepository';
import { countExpenses } from '../../frontend/src/db/repositories/expenseRepository';
import { countUnsent } from '../../frontend/src/db/repositories/syncRepository';
import { getErrorCode } from '../../frontend/src/services/failures';
import { importStatement } from '../../frontend/src/services/files/fuelCardImport';
import { exportRecords } from '../../frontend/src/services/files/recordsExport';
import { PDF_BYTES, RECEIPT_BYTES } from '../support/api';
import { buildDrive, START_MS } from '../support/driving';
import { buildExpense, buildLoad, buildShift } from '../support/records';
import { startSuiteServer } from '../support/suiteServer';
import { createTestPhone } from '../support/testPhone';

const server = await startSuiteServer();

let user, phone;
beforeEach(async () => {
  user = await server.signUp();
  phone = await createTestPhone(server.url, user);
});

const listStoredFiles = () => phone.device.files.listStoredFiles(phone.account.directoryPath);
const pollStoredFiles = () => expect.poll(listStoredFiles, { timeout: 10_000 });

describe('documents', () => {
  it('opens a receipt after the cache is emptied and the documents directory has moved', async () => {
    const { id } = await phone.saveExpenseWithReceipt();
    const { directories } = phone;
    await rm(directories.cache, { recursive: true });
    await rename(directories.documents, `${directories.documents}-moved`);
    directories.documents += '-moved';
    await phone.relaunch();

    const [receipt] = await phone.read((db) => listAttachments(db, [id]));
    expect(await readFile((await phone.account.documents.findFile(receipt)).uri)).toEqual(RECEIPT_BYTES);
  });

  it('never uses the given name as a path', async () => {
    const attachment = await phone.stageFile(PDF_BYTES, '../../счёт №1.png');
    expect(await listStoredFiles()).toEqual([`${attachment.id}.pdf`]);
    expect((await phone.account.documents.findFile(attachment)).name).toBe('счёт №1.pdf');
  });

  it('deletes the file when another device deletes its expense', async () => {
    const { id } = await phone.saveExpenseWithReceipt();
    await phone.syncNow();
    const tablet = await createTestPhone(server.url, user);
    await tablet.write((db, records) => deleteWithAttachments(db, records, { parentType: 'expense', parentId: id }));
    await tablet.syncNow();
    await phone.syncNow();
    await pollStoredFiles().toEqual([]);
  });

  it("keeps the file when a later edit undoes another device's deletion", async () => {
    const { id, receipt } = await phone.saveExpenseWithReceipt();
    await phone.syncNow();
    const tablet = await createTestPhone(server.url, user);
    await tablet.write((db, records) => deleteWithAttachments(db, records, { parentType: 'expense', parentId: id }));
    await tablet.syncNow();
    phone.state.clockErrorMs = 5000;
    await phone.updateRecord('expense', id, { note: 'Edited' });
    await phone.syncNow();
    expect(await phone.read((db) => listAttachments(db, [id]))).toMatchObject([receipt]);
  });

  it('at launch, deletes a staged file that no record or draft refers to', async () => {
    const { receipt } = await phone.saveExpenseWithReceipt();
    const [drafted] = [await phone.stageFile(), await phone.stageFile()];
    await phone.write((db) =>
      editorDraftValue.write(db, { type: 'expense', recordId: null, values: { attachments: [drafted] } }),
    );
    await phone.relaunch();
    await pollStoredFiles().toEqual([receipt.fileName, drafted.fileName].sort());
  });
});

describe('export', () => {
  async function exportArchive(year, device = phone) {
    const progress = [];
    const { file, missingFileCount } = await exportRecords(device.account, year, (percent) => progress.push(percent));
    const entries = unzipSync(await readFile(file.uri));
    return {
      entries,
      progress,
      missingFileCount,
      readRows: (name) => strFromU8(entries[name]).trim().split('\r\n').slice(1),
    };
  }

  it('holds the sheets and the receipts on this device', async () => {
    const { receipt } = await phone.saveExpenseWithReceipt();
    const { entries, progress } = await exportArchive('all');
    const receiptPath = `receipts/${toCalendarDate(START_MS)} ${receipt.id.slice(0, 8)} receipt.png`;
    expect(Object.keys(entries)).toEqual([
      'trip-sheets.csv',
      'fuel.csv',
      'expenses.csv',
      'loads.csv',
      'documents.csv',
      receiptPath,
    ]);
    expect([Buffer.from(entries[receiptPath]), progress.at(-1)]).toEqual([RECEIPT_BYTES, 100]);
  });

  it('shows an adjustment beside the measured miles', async () => {
    await phone.saveRecord(
      'shift',
      buildShift(
        {},
        {
          ...adjustMiles([createMeasuredRow('IA', 90)], 'IA', 100),
          source: 'manual',
          unitNumber: '7',
          startOdo: 500,
          endOdo: 600,
        },
      ),
    );
    expect((await exportArchive(2026)).readRows('trip-sheets.csv')[0]).toContain(
      '2026-08-03,2026-Q3,7,manual,,,500,600,IA,100.00,yes,90.00',
    );
  });

  it.each([
    [2025, 1, 0],
    [2026, 1, 1],
    ['all', 2, 1],
  ])('for %s, holds %i expenses and %i loads', async (year, expenseCount, loadCount) => {
    for (const date of ['2025-12-31', '2026-01-01']) await phone.saveRecord('expense', buildExpense({ date }));
    await phone.saveRecord('load', buildLoad());
    const { readRows } = await exportArchive(year);
    expect([readRows('expenses.csv').length, readRows('loads.csv').length]).toEqual([expenseCount, loadCount]);
  });

  it('holds no track point', async () => {
    await phone.startShift();
    await phone.deliverFixes(buildDrive(-2, 2));
    expect(
      Object.values((await exportArchive('all')).entries)
        .map((bytes) => strFromU8(bytes))
        .join(),
    ).not.toContain('97.61');
  });

  it('reports files that are on another device', async () => {
    await phone.saveExpenseWithReceipt();
    await phone.syncNow();
    expect((await exportArchive('all', await createTestPhone(server.url, user))).missingFileCount).toBe(1);
  });
});

describe('fuel-card import', () => {
  const rows = range(1200).map((index) => `2026-08-03,7,IA,Plaza,Diesel,${50 + index / 10},3.50`);
  const table = readStatementTable(['Orig. Date,Truck #,St,Truck Stop,Product,Qty,Retl. Price', ...rows].join('\n'));
  const { entries } = readStatement(table, table.knownLayout, null);

  it('adds nothing the second time', async () => {
    expect([await importStatement(phone.account, entries), await importStatement(phone.account, entries)]).toEqual([
      1200, 0,
    ]);
  });

  it('adds a row once when two devices import it', async () => {
    const tablet = await createTestPhone(server.url, user);
    for (const device of [phone, tablet]) await importStatement(device.account, entries);
    for (const device of [phone, tablet, phone]) await device.syncNow();
    expect(await phone.read(countExpenses)).toBe(1200);
  });

  it('adds no row when the disk fills partway', async () => {
    const sqlite = phone.getSqlite();
    sqlite.pragma(`max_page_count = ${sqlite.pragma('page_count', { simple: true }) + 90}`);
    expect(await importStatement(phone.account, entries).catch(getErrorCode)).toBe('storage_full');
    expect([await phone.read(countExpenses), (await phone.read(countUnsent)).unsentCount]).toEqual([0, 0]);
  });
});
