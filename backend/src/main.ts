import { once } from 'node:events';
import { createServer } from 'node:http';
import { millisecondsInHour } from 'date-fns/constants';
import { pino } from 'pino';
import { createServerApp } from './app';
import { readSettingsOrExit, serverSettingsSchema } from './config';
import type { ServerContext } from './context';
import { openDatabase } from './dataSource';
import { createSmtpMailer } from './mail/mailer';
import { deleteExpiredRows } from './services/cleanup';

const SHUTDOWN_TIMEOUT_MS = 20_000;

const settings = readSettingsOrExit(serverSettingsSchema);
const logger = pino({ level: settings.LOG_LEVEL });
const context: ServerContext = {
  dataSource: await openDatabase(settings.DATABASE_URL, logger).catch((error: unknown) => {
    process.stderr.write(`Cannot open the database at DATABASE_URL: ${String(error)}\n`);
    return process.exit(1);
  }),
  mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
  logger,
  clock: Date,
  publicUrl: settings.PUBLIC_URL,
  trustedProxy: settings.TRUSTED_PROXY,
};

async function runCleanup(): Promise<void> {
  await deleteExpiredRows(context).catch((error: unknown) => logger.warn({ reason: String(error) }, 'cleanup failed'));
}

// The listeners stay registered: npm forwards a signal that the process group has already received.
const shutdownSignal = new Promise<string>((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
const server = createServer(createServerApp(context)).listen(settings.PORT);
await once(server, 'listening');
logger.info({ port: settings.PORT }, 'listening');
const cleanupTimer = setInterval(() => void runCleanup(), millisecondsInHour);
await runCleanup();

logger.info({ signal: await shutdownSignal }, 'shutting down');
clearInterval(cleanupTimer);
setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
// A keep-alive connection that is busy now would otherwise go on serving new requests.
server.prependListener('request', (_request, response) => response.setHeader('Connection', 'close'));
await once(server.close(), 'close');
await context.dataSource.destroy();
