import { noop } from 'es-toolkit';
import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import type { FileReference, Sharing } from '../files';
import { allowOneAtATime } from './exclusiveDialog';
import { getTemporaryFile } from './files';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

/** The recipient sees the name on disk, so a stored file, whose name is generated, is shared as a copy. */
async function shareFile({ uri, name, mime }: FileReference): Promise<void> {
  const source = new File(uri);
  const sharedFile = source.name === name ? source : getTemporaryFile(name);
  if (sharedFile !== source) await source.copy(sharedFile, { overwrite: true });
  await shareAsync(sharedFile.uri, { mimeType: mime, dialogTitle: name });
}

async function openInAndroidViewer(file: FileReference): Promise<void> {
  const intent = { data: new File(file.uri).contentUri, type: file.mime, flags: FLAG_GRANT_READ_URI_PERMISSION };
  // The intent fails on a phone without a viewer for the type.
  await startActivityAsync('android.intent.action.VIEW', intent).catch(() => shareFile(file));
}

export const expoSharing: Sharing = {
  // The iOS share sheet lists viewers; Android's lists only recipients.
  openFile: allowOneAtATime(Platform.OS === 'android' ? openInAndroidViewer : shareFile, noop),
  shareFile: allowOneAtATime(shareFile, noop),

  async shareText(message) {
    await Share.share({ message });
  },
};
