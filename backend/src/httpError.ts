import type { ErrorCode } from '@hubmile/core/api/errors';
import type { z } from 'zod';

const MAX_REPORTED_VIOLATIONS = 5;

/** A failure that the client is told about, as `{ error: { code, message } }`. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

export function describeValidationError(error: z.ZodError): string {
  return error.issues
    .slice(0, MAX_REPORTED_VIOLATIONS)
    .map(({ path, message }) => `${path.join('.') || 'input'}: ${message}`)
    .join('; ');
}

/** Validates a request body, query or parameter. Throws a 400 that names each invalid field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw new HttpError(400, 'invalid_request', describeValidationError(result.error));
  return result.data;
}
