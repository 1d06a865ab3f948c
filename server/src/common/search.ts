/**
 * Converts a search into one LIKE pattern per word, with wildcards escaped.
 * Compare with `normalize_search_text(column) LIKE normalize_search_text(:pattern)` to ignore case and accents.
 */
export function createSearchPatterns(search: string): string[] {
  return search
    .normalize()
    .split(/\s+/)
    .filter(Boolean)
    .map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
}
