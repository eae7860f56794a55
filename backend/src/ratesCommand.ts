import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { parseArgs } from 'node:util';
import { parseRateFile } from '@hubmile/core/ifta/rateFile';
import { rateChangeSchema } from '@hubmile/core/ifta/rates';
import { pino } from 'pino';
import type { EntityManager } from 'typeorm';
import { databaseSettingsSchema, readSettingsOrExit } from './config';
import { openDatabase } from './dataSource';
import { parseInput } from './httpError';
import { addRateChange, storeQuarterRates } from './services/rates';

const USAGE = `Usage:
  npm run rates -- FILE
  npm run rates -- --jurisdiction GA --from 2026-05-20 --rate 0.3730 [--surcharge 0.1050]`;

async function writeToDatabase(write: (manager: EntityManager) => Promise<void>): Promise<void> {
  const dataSource = await openDatabase(readSettingsOrExit(databaseSettingsSchema).DATABASE_URL, pino());
  await dataSource.transaction('SERIALIZABLE', write).finally(() => dataSource.destroy());
}

async function runCommand(): Promise<string> {
  const textOption = { type: 'string' } as const;
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { jurisdiction: textOption, from: textOption, rate: textOption, surcharge: textOption },
  });
  const [filePath] = positionals;
  const hasOptions = Object.keys(values).length > 0;

  if (filePath && positionals.length === 1 && !hasOptions) {
    const { quarter, rates } = parseRateFile(await readFile(filePath, 'utf8'));
    const source = `IFTA, Inc. (${basename(filePath)})`;
    await writeToDatabase((manager) => storeQuarterRates(manager, { quarter, rates, source, loadedAt: Date.now() }));
    return `Loaded ${Object.keys(rates).length} diesel rates for ${quarter}.`;
  }
  if (filePath || !hasOptions) throw new Error(USAGE);

  const change = parseInput(rateChangeSchema, { ...values, jurisdiction: values.jurisdiction?.toUpperCase() });
  await writeToDatabase((manager) => addRateChange(manager, change, Date.now()));
  return `${change.jurisdiction} is ${change.rate} dollars a gallon from ${change.from}.`;
}

try {
  process.stdout.write(`${await runCommand()}\n`);
} catch (error) {
  process.stderr.write(`${error instanceof Error ? error.message : String(error)}\n`);
  process.exitCode = 1;
}
