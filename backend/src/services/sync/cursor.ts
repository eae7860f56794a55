import { HttpError } from '../../httpError';

interface Cursor {
  /** Every record with a counter up to this one has been sent to the phone. */
  position: number;
  /** The highest counter that the phone has been told about, its own accepted writes included. */
  highestCounter: number;
}

export function parseCursor(text: string | null): Cursor {
  if (text === null) return { position: 0, highestCounter: 0 };
  const match = /^(\d{1,15})\.(\d{1,15})$/.exec(text);
  const cursor = match && { position: Number(match[1]), highestCounter: Number(match[2]) };
  if (cursor && cursor.position <= cursor.highestCounter) return cursor;
  throw new HttpError(400, 'invalid_request', 'cursor must be null or a value returned by POST /sync.');
}

export function formatCursor({ position, highestCounter }: Cursor): string {
  return `${position}.${highestCounter}`;
}
