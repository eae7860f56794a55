import { getDocumentAsync } from 'expo-document-picker';
import type { FilePicker, PickedFile } from '../pickers';
import { allowOneAtATime } from './exclusiveDialog';

async function pickFile(mimeTypes: readonly string[]): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: [...mimeTypes], copyToCacheDirectory: true, base64: false });
  const asset = assets?.[0];
  return asset ? { uri: asset.uri, name: asset.name } : null;
}

export const expoFilePicker: FilePicker = { pickFile: allowOneAtATime(pickFile, () => null) };
