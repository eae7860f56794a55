import { userSchema, type ProfileUpdate, type User } from '@hubmile/core/account/user';
import type { SendRequest } from './httpClient';

export async function patchAccount(send: SendRequest, data: ProfileUpdate): Promise<User> {
  return userSchema.parse(await send({ method: 'PATCH', url: '/account', data }));
}

export async function deleteServerAccount(send: SendRequest): Promise<void> {
  // A captive portal's 200 must not be taken for a deletion, because the phone then wipes its copy.
  await send({ method: 'DELETE', url: '/account', validateStatus: (status) => status === 204 });
}
