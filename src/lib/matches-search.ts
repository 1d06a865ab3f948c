import { normalizeLine } from '@domain/user-text';

function normalizeText(text: string): string {
  return normalizeLine(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Tests whether `text` contains every word of `search`, ignoring case and accents. */
export function matchesSearch(text: string, search: string): boolean {
  const normalizedText = normalizeText(text);
  return normalizeText(search)
    .split(' ')
    .every((word) => normalizedText.includes(word));
}
