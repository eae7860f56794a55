// `npm run dev`: the API, a mail inbox, the sample accounts and the app in a browser.
import cors from 'cors';
import { retry } from 'es-toolkit';
import { SAMPLE_EMAILS, SAMPLE_PASSWORD, seedSampleAccounts } from '../samples/sampleAccounts';
import { seedSampleRates } from '../samples/sampleRates';
import { spawnExpo } from './expoCli';
import { startLocalServer } from './localServer';
import { createDevDatabaseIfMissing } from './postgres';

const APP_PORT = 8081;
const API_PORT = 3000;
const APP_URL = `http://localhost:${APP_PORT}`;

/** The first bundle takes a while, so it is requested before the app is announced. */
async function buildFirstBundle(): Promise<void> {
  const html = await retry(async () => (await fetch(APP_URL)).text(), { retries: 240, delay: 500 });
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1] ?? '';
  const response = await fetch(new URL(bundlePath, APP_URL));
  const body = await response.text();
  if (!response.ok) throw new Error(`The app did not bundle: ${body}`);
}

async function startDevelopment(): Promise<void> {
  const server = await startLocalServer(await createDevDatabaseIfMissing(), {
    port: API_PORT,
    middleware: [cors({ origin: [APP_URL, `http://127.0.0.1:${APP_PORT}`] })],
  });
  const expo = spawnExpo(
    'dev',
    ['start', '--web', '--localhost', '--port', String(APP_PORT)],
    { EXPO_PUBLIC_API_URL: server.url },
    ['ignore', 'inherit', 'inherit'],
  );
  expo.once('exit', (exitCode) => process.exit(exitCode ?? 0));
  process.once('exit', () => expo.kill());
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(0));

  await Promise.all([seedSampleAccounts(server.url), seedSampleRates(server.context), buildFirstBundle()]);
  console.log(`
Hubmile is ready.

  App      ${APP_URL}
  API      ${server.url}
  Inbox    ${server.url}/dev/inbox

  Driver   ${SAMPLE_EMAILS.driver}
  Manager  ${SAMPLE_EMAILS.manager}
  Password ${SAMPLE_PASSWORD}

A new account starts empty. Ctrl-C stops everything.
`);
}

await startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
