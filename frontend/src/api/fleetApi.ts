import type { FleetRole } from '@hubmile/core/account/user';
import {
  createPageSchema,
  fleetSchema,
  MAX_PAGE_SIZE,
  memberSchema,
  sharedLoadSchema,
  type Fleet,
  type Member,
  type Page,
  type SharedLoad,
} from '@hubmile/core/fleet/schemas';
import type { SendRequest } from './httpClient';

export interface PageParams {
  cursor?: string;
  limit?: number;
}

export async function fetchAllPages<Item>(fetchPage: (params: PageParams) => Promise<Page<Item>>): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage({ cursor, limit: MAX_PAGE_SIZE });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

export async function fetchFleet(send: SendRequest): Promise<Fleet> {
  return fleetSchema.parse(await send({ url: '/fleet' }));
}

export function fetchMembers(send: SendRequest): Promise<Member[]> {
  return fetchAllPages(async (params) =>
    createPageSchema(memberSchema).parse(await send({ url: '/fleet/members', params })),
  );
}

export async function fetchSharedLoads(
  send: SendRequest,
  params: PageParams & { driverId?: string },
): Promise<Page<SharedLoad>> {
  return createPageSchema(sharedLoadSchema).parse(await send({ url: '/fleet/loads', params }));
}

export async function createFleet(send: SendRequest, name: string): Promise<void> {
  await send({ method: 'POST', url: '/fleet', data: { name } });
}

export async function joinFleet(send: SendRequest, code: string): Promise<void> {
  await send({ method: 'POST', url: '/fleet/join', data: { code } });
}

export async function leaveFleet(send: SendRequest): Promise<void> {
  await send({ method: 'POST', url: '/fleet/leave' });
}

export async function transferFleet(send: SendRequest, userId: string): Promise<void> {
  await send({ method: 'POST', url: '/fleet/transfer', data: { userId } });
}

export async function deleteFleet(send: SendRequest): Promise<void> {
  await send({ method: 'DELETE', url: '/fleet' });
}

export async function createInvite(send: SendRequest): Promise<void> {
  await send({ method: 'POST', url: '/fleet/invites' });
}

export async function revokeInvite(send: SendRequest, code: string): Promise<void> {
  await send({ method: 'DELETE', url: `/fleet/invites/${code}` });
}

export async function setMemberRole(send: SendRequest, userId: string, role: FleetRole): Promise<void> {
  await send({ method: 'PATCH', url: `/fleet/members/${userId}`, data: { role } });
}

export async function removeMember(send: SendRequest, userId: string): Promise<void> {
  await send({ method: 'DELETE', url: `/fleet/members/${userId}` });
}
