import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { expoFiles } from './files';
import { expoSharing } from './sharing';

jest.mock('expo-sharing');

const BYTES = new Uint8Array([1, 2, 3, 4]);

async function writePickedFile() {
  const writer = await expoFiles.createTemporaryFile('picked');
  writer.write(BYTES.subarray(0, 2));
  writer.write(BYTES.subarray(2));
  return writer.close();
}

it('keeps a stored file when the cache is cleared', async () => {
  await expoFiles.storeFile(await writePickedFile(), 'accounts/first/1.pdf');
  await expoFiles.clearTemporaryFiles();
  expect(await expoFiles.readBytes(await expoFiles.findStoredUri('accounts/first/1.pdf'))).toEqual(BYTES);
});

it('reads only the first bytes on request', async () => {
  expect(await expoFiles.readBytes(await writePickedFile(), 3)).toEqual(BYTES.subarray(0, 3));
});

it('lists and deletes a directory that does not exist', async () => {
  await expoFiles.deleteStoredDirectory('accounts/none');
  expect(await expoFiles.listStoredFiles('accounts/none')).toEqual([]);
});

it("shares a stored file under the document's name", async () => {
  const uri = await expoFiles.storeFile(await writePickedFile(), 'accounts/first/2.pdf');
  await expoSharing.shareFile({ uri, name: 'Bill.pdf', mime: 'application/pdf' });
  expect(shareAsync.mock.lastCall[0]).toBe(new File(Paths.cache, 'outgoing', 'Bill.pdf').uri);
});
