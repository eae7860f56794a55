import { randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import { addCalendarDays, toCalendarDate } from '@hubmile/core/calendar/calendarDate';
import { postSignUp } from '../../frontend/src/api/authApi';
import { createFleet, createInvite, fetchFleet, joinFleet } from '../../frontend/src/api/fleetApi';
import type { SendRequest } from '../../frontend/src/api/httpClient';
import { postReceipt, postRequest, postRequestAction } from '../../frontend/src/api/requestsApi';
import { getErrorCode } from '../../frontend/src/services/failures';
import { createApiClient, pushChanges } from '../server/apiClient';
import { createChange, generateSampleRecords } from './sampleRecords';

export const SAMPLE_EMAILS = {
  driver: 'driver@example.com',
  secondDriver: 'driver2@example.com',
  manager: 'manager@example.com',
};
export const SAMPLE_PASSWORD = 'hubmile-sample';
export const SAMPLE_RECEIPT_URL = new URL('receipt.png', import.meta.url);

const SAMPLE_REQUESTS = [
  {
    daysAgo: 9,
    category: 'repair',
    vendor: 'Roadside Tire Service',
    amountCents: 41_200,
    note: 'Trailer tire',
    decision: 'approve',
  },
  { daysAgo: 7, category: 'food', vendor: 'Skillet Diner', amountCents: 3150, note: '', decision: 'reject' },
  {
    daysAgo: 3,
    category: 'other',
    vendor: 'Dockside Lumper Service',
    amountCents: 28_500,
    note: 'Lumper at the delivery',
    hasReceipt: true,
  },
  { daysAgo: 2, category: 'toll', vendor: 'Turnpike toll', amountCents: 8725, note: '' },
  { daysAgo: 1, category: 'parking', vendor: 'Overnight Truck Park', amountCents: 4500, note: '' },
] as const;

async function submitSampleRequest(
  driver: SendRequest,
  manager: SendRequest,
  { daysAgo, ...sample }: (typeof SAMPLE_REQUESTS)[number],
): Promise<void> {
  const expense = createChange('expense', { ...sample, date: addCalendarDays(toCalendarDate(Date.now()), -daysAgo) });
  const id = randomUUID();
  const hasReceipt = 'hasReceipt' in sample;
  await pushChanges(driver, [expense]);
  await postRequest(driver, { id, expenseId: expense.id, writeId: expense.writeId, receiptDocumentId: null });
  if (hasReceipt) await postReceipt(driver, id, await openAsBlob(SAMPLE_RECEIPT_URL));
  if ('decision' in sample)
    await postRequestAction(
      manager,
      id,
      sample.decision,
      sample.decision === 'reject' ? 'Meals are covered by per diem' : undefined,
    );
}

/** Creates the sample fleet through the HTTP API, unless its manager exists. */
export async function seedSampleAccounts(apiUrl: string, emails = SAMPLE_EMAILS): Promise<void> {
  async function createAccount(email: string, displayName: string): Promise<SendRequest> {
    const { accessToken } = await postSignUp(createApiClient(apiUrl), {
      email,
      displayName,
      password: SAMPLE_PASSWORD,
      language: 'en',
    });
    return createApiClient(apiUrl, accessToken);
  }

  try {
    const manager = await createAccount(emails.manager, 'Sample Manager');
    const driver = await createAccount(emails.driver, 'Sample Driver');
    const secondDriver = await createAccount(emails.secondDriver, 'Second Driver');
    await createFleet(manager, 'Cedar Valley Carriers');
    for (const member of [driver, secondDriver]) {
      await createInvite(manager);
      await joinFleet(member, (await fetchFleet(manager)).invites?.[0]?.code ?? '');
    }
    await pushChanges(driver, generateSampleRecords(toCalendarDate(Date.now()), 183, (await fetchFleet(manager)).id));
    for (const [index, sample] of SAMPLE_REQUESTS.entries())
      await submitSampleRequest(index === 3 ? secondDriver : driver, manager, sample);
  } catch (error) {
    if (getErrorCode(error) !== 'email_taken') throw error;
  }
}
