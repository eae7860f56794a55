import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { pick } from 'es-toolkit';
import { SAMPLE_RECEIPT_URL } from '../../dev/samples/sampleAccounts';
import { buildChange, buildExpense } from './records';

export const RECEIPT_BYTES = readFileSync(SAMPLE_RECEIPT_URL);
export const PDF_BYTES = Buffer.from('%PDF-1.4\n1 0 obj<<>>endobj\ntrailer<<>>\n%%EOF');

export function buildUpload(bytes: Uint8Array | string, name = 'receipt.png') {
  const form = new FormData();
  form.append('file', new Blob([bytes]), name);
  return form;
}

/** Calls the HTTP API directly, without the app's code. */
export function createApi(url: string) {
  async function sendRequest(method: string, path: string, body?: unknown, accessToken?: string) {
    const isJson = body !== undefined && !(body instanceof FormData) && !(body instanceof URLSearchParams);
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(isJson && { 'content-type': 'application/json' }),
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const responseBody = response.headers.get('content-type')?.includes('json') ? JSON.parse(bytes.toString()) : bytes;
    return { status: response.status, code: responseBody.error?.code, body: responseBody };
  }

  async function authenticate(path: string, credentials: { email: string; password: string }) {
    const { body: session } = await sendRequest('POST', path, credentials);
    if (!session.accessToken) throw new Error(`${path} failed: ${JSON.stringify(session)}`);
    const client = {
      ...session,
      id: session.user.id,
      credentials: pick(credentials, ['email', 'password']),
      sendRequest: (method: string, to: string, body?: unknown) => sendRequest(method, to, body, session.accessToken),
      get: (to: string) => client.sendRequest('GET', to),
      post: (to: string, body: unknown = {}) => client.sendRequest('POST', to, body),
      signInAgain: () => authenticate('/auth/sign-in', client.credentials),
      syncChanges: async (changes: unknown[] = [], cursor: string | null = null) =>
        (await client.post('/sync', { cursor, changes })).body,

      /** Every record after `cursor`, by id. */
      async pullRecords(cursor: string | null = null) {
        const records = {};
        for (let page = { hasMore: true, cursor }; page.hasMore;) {
          page = await client.syncChanges([], page.cursor);
          for (const change of page.changes) records[change.id] = change;
        }
        return records;
      },

      async submitRequest(expenseFields = {}, { hasReceipt = true } = {}) {
        const expense = buildChange('expense', buildExpense(expenseFields));
        const id = randomUUID();
        await client.syncChanges([expense]);
        await client.post('/fleet/requests', { id, expenseId: expense.id, writeId: expense.writeId });
        if (hasReceipt) await client.post(`/requests/${id}/receipt`, buildUpload(RECEIPT_BYTES));
        return { id, expense, path: `/fleet/requests/${id}`, receiptPath: `/requests/${id}/receipt` };
      },
    };
    return client;
  }

  const signUp = (fields = {}) =>
    authenticate('/auth/sign-up', {
      email: `${randomUUID().slice(0, 13)}@example.com`,
      password: randomUUID(),
      displayName: 'Test Driver',
      language: 'en',
      ...fields,
    });

  async function createFleet(name = 'Test Fleet') {
    const owner = await signUp({ displayName: 'Test Owner' });
    const { id } = (await owner.post('/fleet', { name })).body;
    const createInvite = async () => (await owner.post('/fleet/invites')).body.code;
    async function addDriver(fields = {}) {
      const driver = await signUp(fields);
      await driver.post('/fleet/join', { code: await createInvite() });
      return driver;
    }
    return { id, owner, createInvite, addDriver, driver: await addDriver() };
  }

  return { sendRequest, signUp, createFleet };
}
