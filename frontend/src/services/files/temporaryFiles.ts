import type { Device } from '../../device/device';
import type { FileReference } from '../../device/files';

export async function writeTemporaryFile(
  device: Device,
  { name, mime }: Omit<FileReference, 'uri'>,
  bytes: Uint8Array,
): Promise<FileReference> {
  const writer = await device.files.createTemporaryFile(name);
  writer.write(bytes);
  return { uri: writer.close(), name, mime };
}

export async function shareCsv(device: Device, name: string, csv: string): Promise<void> {
  await device.sharing.shareFile(
    await writeTemporaryFile(device, { name, mime: 'text/csv' }, new TextEncoder().encode(csv)),
  );
}
