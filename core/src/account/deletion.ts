import type { Language } from './user';

export const DELETION_KEYWORDS: Record<Language, string> = { en: 'DELETE', ru: 'УДАЛИТЬ', es: 'ELIMINAR' };

/** Accepts any language's keyword, because a phone may lack the keyboard of the app's language. */
export function isDeletionConfirmed(text: string): boolean {
  return Object.values(DELETION_KEYWORDS).includes(text.trim().toUpperCase());
}
