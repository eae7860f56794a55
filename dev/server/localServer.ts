import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import express, { type RequestHandler } from 'express';
import { pino } from 'pino';
import { createServerApp } from '../../backend/src/app';
import type { ServerContext } from '../../backend/src/context';
import { openDatabase } from '../../backend/src/dataSource';
import { createSmtpMailer } from '../../backend/src/mail/mailer';
import { startMailInbox } from './mailInbox';

export interface LocalServerOptions extends Partial<Pick<ServerContext, 'clock' | 'logger'>> {
  /** Zero picks a free port. */
  port?: number;
  /** Runs before the API. */
  middleware?: RequestHandler[];
}

/** The real server on loopback, with its mail going to a local inbox. */
export async function startLocalServer(
  databaseUrl: string,
  { port = 0, middleware = [], clock = Date, logger = pino({ level: 'warn' }) }: LocalServerOptions = {},
) {
  const dataSource = await openDatabase(databaseUrl, logger);
  const inbox = await startMailInbox();
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');

  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const mailer = createSmtpMailer(inbox.smtpUrl, 'Hubmile <hubmile@example.com>');
  const context: ServerContext = { dataSource, mailer, logger, clock, publicUrl: url };
  server.on(
    'request',
    express()
      .use([...middleware, inbox.router])
      .use(createServerApp(context)),
  );

  return {
    url,
    context,
    inbox: inbox.messages,
    async close(): Promise<void> {
      server.close().closeAllConnections();
      await Promise.all([inbox.close(), dataSource.destroy()]);
    },
  };
}
