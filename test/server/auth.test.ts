import { parseResetToken } from '@hubmile/core/account/resetLink';
import { milliseconds } from 'date-fns';
import { countBy, range } from 'es-toolkit';
import { describe, expect, it, vi } from 'vitest';
import { startSuiteServer } from '../support/suiteServer';

const server = await startSuiteServer();
const postPublic = (path, body) => server.sendRequest('POST', path, body);
const refreshSession = (refreshToken) => postPublic('/auth/refresh', { refreshToken });

describe('signing up and in', () => {
  it('refuses a second account for an address in another letter case', async () => {
    const { email } = (await server.signUp()).credentials;
    const response = await postPublic('/auth/sign-up', {
      email: ` ${email.toUpperCase()} `,
      password: 'long enough',
      displayName: 'A',
      language: 'en',
    });
    expect(response.code).toBe('email_taken');
  });

  it('answers alike for a wrong password and an unknown address', async () => {
    const { credentials } = await server.signUp();
    expect(await postPublic('/auth/sign-in', { ...credentials, password: 'wrong' })).toEqual(
      await postPublic('/auth/sign-in', { ...credentials, email: 'nobody@example.com' }),
    );
  });

  it('limits failed sign-ins, also when they arrive together', async () => {
    const { credentials } = await server.signUp();
    const responses = await Promise.all(
      range(14).map(() => postPublic('/auth/sign-in', { ...credentials, password: 'wrong' })),
    );
    expect(countBy(responses, (response) => response.status)).toEqual({ 401: 10, 429: 4 });
  });

  it('does not count successful sign-ins toward the limit', async () => {
    const user = await server.signUp();
    for (let count = 0; count < 11; count++) await user.signInAgain();
    expect((await postPublic('/auth/sign-in', user.credentials)).status).toBe(200);
  });

  it('stores and logs no password or token', async () => {
    const user = await server.signUp();
    for (const secret of [user.credentials.password, user.accessToken, user.refreshToken]) {
      expect(await server.findTablesContaining(secret)).toEqual([]);
      expect(server.logLines.join()).not.toContain(secret);
    }
  });

  it('hashes passwords with argon2id', async () => {
    await server.signUp();
    expect(await server.findTablesContaining('$argon2id$')).toEqual(['users']);
  });
});

describe('tokens', () => {
  it('expires an access token after 15 minutes', async () => {
    const user = await server.signUp();
    server.clock.offsetMs = milliseconds({ minutes: 15 });
    expect((await user.syncChanges()).error.code).toBe('unauthorized');
  });

  it('keeps a refresh token for 90 days from its last use', async () => {
    const { refreshToken } = await server.signUp();
    const statuses = [];
    for (const days of [89, 178, 269]) {
      server.clock.offsetMs = milliseconds({ days });
      statuses.push((await refreshSession(refreshToken)).status);
    }
    expect(statuses).toEqual([200, 200, 401]);
  });

  it('accepts a successor although a delayed request issued another after it', async () => {
    const { refreshToken } = await server.signUp();
    const successor = (await refreshSession(refreshToken)).body.refreshToken;
    await refreshSession(refreshToken);
    expect((await refreshSession(successor)).status).toBe(200);
  });

  it('revokes a refresh token once its successor is used', async () => {
    const { refreshToken } = await server.signUp();
    await refreshSession((await refreshSession(refreshToken)).body.refreshToken);
    expect((await refreshSession(refreshToken)).status).toBe(401);
  });

  it('signs out one device only', async () => {
    const user = await server.signUp();
    const tablet = await user.signInAgain();
    await user.post('/auth/sign-out');
    expect([
      (await refreshSession(user.refreshToken)).status,
      (await refreshSession(tablet.refreshToken)).status,
    ]).toEqual([401, 200]);
  });
});

describe('password reset', () => {
  async function requestReset(fields) {
    const user = await server.signUp(fields);
    await postPublic('/auth/reset', user.credentials);
    const mail = await vi.waitUntil(() => server.inbox.find(({ to }) => to === user.credentials.email), {
      timeout: 10_000,
    });
    const token = parseResetToken(mail.link);
    return {
      user,
      mail,
      token,
      confirmReset: () => postPublic('/auth/reset/confirm', { token, password: 'a new password' }),
    };
  }

  it("mails the link in the user's language", async () => {
    expect((await requestReset({ language: 'ru' })).mail.subject).toBe('Новый пароль для Hubmile');
  });

  it('signs out every other device', async () => {
    const { user, confirmReset } = await requestReset();
    expect((await confirmReset()).body.user.id).toBe(user.id);
    expect((await refreshSession(user.refreshToken)).status).toBe(401);
  });

  it('accepts a link once, even when two uses race', async () => {
    const { confirmReset } = await requestReset();
    const responses = await Promise.all([confirmReset(), confirmReset()]);
    expect(responses.map((response) => response.status).sort()).toEqual([200, 400]);
  });

  it('refuses a link after an hour', async () => {
    const { confirmReset } = await requestReset();
    server.clock.offsetMs = milliseconds({ hours: 1 });
    expect((await confirmReset()).code).toBe('reset_link_invalid');
  });

  it('does not log a link that is opened', async () => {
    const { mail, token } = await requestReset();
    await (await fetch(mail.link)).text();
    expect(server.logLines.join()).not.toContain(token);
  });

  it('limits mails to one address', async () => {
    const responses = await Promise.all(range(6).map(() => postPublic('/auth/reset', { email: 'flood@example.com' })));
    expect(countBy(responses, (response) => response.status)).toEqual({ 202: 5, 429: 1 });
  });
});
