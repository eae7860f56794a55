import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { recordedShiftSchema, replayShift } from './replayShift';

const filePaths = process.argv.slice(2);
if (filePaths.length === 0) {
  console.error('Usage: npm run replay -- FILE…');
  process.exit(1);
}

for (const filePath of filePaths) {
  try {
    const recordedShift = recordedShiftSchema.parse(JSON.parse(await readFile(filePath, 'utf8')));
    console.log(JSON.stringify(await replayShift(recordedShift)));
  } catch (error) {
    console.error(`${filePath}: ${error instanceof z.ZodError ? z.prettifyError(error) : String(error)}`);
    process.exit(1);
  }
}
