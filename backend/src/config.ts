import { z } from 'zod';

const DEFAULT_PORT = 3000;

function createUrlSchema(protocol: RegExp, example: string) {
  return z.url({ protocol, error: ({ input }) => (input ? `must be a URL such as ${example}` : 'is not set') });
}

export const databaseSettingsSchema = z.object({
  DATABASE_URL: createUrlSchema(/^postgres(ql)?$/, 'postgres://user@host:5432/hubmile'),
});

export const serverSettingsSchema = databaseSettingsSchema.extend({
  PUBLIC_URL: createUrlSchema(/^https?$/, 'https://api.example.com').transform((url) => url.replace(/\/+$/, '')),
  SMTP_URL: createUrlSchema(/^smtps?$/, 'smtps://user:password@host:465'),
  MAIL_FROM: z.string('is not set').includes('@', 'must be an e-mail address'),
  PORT: z.coerce.number('must be a port number').int().min(1).max(65_535).default(DEFAULT_PORT),
  TRUSTED_PROXY: z.string().optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

/** Reads settings from the environment. Names each missing or invalid one and exits with status 1. */
export function readSettingsOrExit<Settings>(schema: z.ZodType<Settings>): Settings {
  const result = schema.safeParse(process.env);
  if (result.success) return result.data;
  for (const { path, message } of result.error.issues) process.stderr.write(`${path.join('.')} ${message}\n`);
  return process.exit(1);
}
