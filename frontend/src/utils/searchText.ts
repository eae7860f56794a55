import { deburr } from 'es-toolkit';

/** SQLite folds case for ASCII only, so searchable text and search terms are both normalized here. */
export function normalizeSearchText(text: string): string {
  return deburr(text).toLowerCase();
}

export function splitSearchTerms(searchText: string): string[] {
  return normalizeSearchText(searchText)
    .split(/[\s,]+/)
    .filter(Boolean);
}

export function matchesSearch(text: string, searchText: string): boolean {
  const normalizedText = normalizeSearchText(text);
  return splitSearchTerms(searchText).every((term) => normalizedText.includes(term));
}
