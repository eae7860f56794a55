import { fileURLToPath } from 'node:url';
import { runExpo } from '../../../dev/server/expoCli';

export const APP_DIRECTORY = fileURLToPath(new URL('../../../dev/dist', import.meta.url));

/** Without an API address, the exported app calls the origin that serves it. */
export default async function exportApp() {
  await runExpo('dev', ['export', '--platform', 'web', '--output-dir', APP_DIRECTORY], {
    EXPO_PUBLIC_API_URL: undefined,
  });
}
