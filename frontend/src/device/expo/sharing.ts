import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import type { FileReference, Sharing } from '../files';
import { ignoreWhileOpen } from './exclusiveDialog';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

const shareFile = ignoreWhileOpen(
  ({ uri, name, mime }: FileReference) => shareAsync(uri, { mimeType: mime, dialogTitle: name }),
  undefined,
);

async function openInAndroidViewer(file: FileReference): Promise<void> {
  const intent = { data: new File(file.uri).contentUri, type: file.mime, flags: FLAG_GRANT_READ_URI_PERMISSION };
  // The intent fails on a phone without a viewer for the type.
  await startActivityAsync('android.intent.action.VIEW', intent).catch(() => shareFile(file));
}

export const expoSharing: Sharing = {
  // The iOS share sheet lists viewers; Android's lists only recipients.
  openFile: Platform.OS === 'android' ? ignoreWhileOpen(openInAndroidViewer, undefined) : shareFile,
  shareFile,

  async shareText(message) {
    await Share.share({ message });
  },
};
