import type { Logger } from 'pino';
import type { DataSource } from 'typeorm';
import type { Mailer } from './mail/mailer';

/** The server's external dependencies, supplied by an entry point. */
export interface ServerContext {
  dataSource: DataSource;
  mailer: Mailer;
  logger: Logger;
  /** Milliseconds since 1970. */
  clock: { now(): number };
  /** The origin of links in mail, without a trailing slash. */
  publicUrl: string;
  /** Comma-separated addresses or subnets whose `X-Forwarded-For` header is trusted. */
  trustedProxy?: string;
}
