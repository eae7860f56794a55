import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import type { FileWriter } from '../../device/files';
import { AppError } from '../../utils/appError';

// The limits of a ZIP archive without the ZIP64 extension, which fflate does not write.
const MAX_ARCHIVE_BYTES = 2 ** 32 - 1;
const MAX_ARCHIVE_ENTRIES = 2 ** 16 - 1;

export type ZipWriter = ReturnType<typeof createZipWriter>;

/** Streams an archive to `output`. Entries are written one at a time, so only one is ever in memory. */
export function createZipWriter(output: FileWriter) {
  let byteCount = 0;
  let entryCount = 0;
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    byteCount += bytes.length;
    if (byteCount > MAX_ARCHIVE_BYTES || entryCount > MAX_ARCHIVE_ENTRIES) throw new AppError('export_too_large');
    output.write(bytes);
  });

  function addEntry<Entry extends ZipDeflate | ZipPassThrough>(entry: Entry): Entry {
    entryCount += 1;
    zip.add(entry);
    return entry;
  }

  return {
    /** Stored without compression: photos and PDFs are compressed already. */
    addFile: (path: string, bytes: Uint8Array) => addEntry(new ZipPassThrough(path)).push(bytes, true),

    async addText(path: string, writeParts: (appendText: (text: string) => void) => Promise<void>): Promise<void> {
      const entry = addEntry(new ZipDeflate(path));
      await writeParts((text) => entry.push(new TextEncoder().encode(text)));
      entry.push(new Uint8Array(), true);
    },

    finishArchive: () => zip.end(),
  };
}
