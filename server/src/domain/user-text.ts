/** Soft hyphens, zero-width spaces and direction marks, which come with text pasted from chats and documents. */
const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

/** Zero-width joiners that follow no letter of another script and no emoji, where they would affect the spelling. */
const REDUNDANT_JOINERS = /(^|[\s!-\u024f])[\u200c\u200d]+/g;

/** Composes accents, and removes invisible characters and surrounding whitespace. Keeps line breaks. */
export function normalizeLongText(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .normalize()
    .replace(REDUNDANT_JOINERS, '$1')
    .replace(/\r\n?/g, '\n')
    .replace(/[\u00a0\u202f]/g, ' ')
    .trim();
}

/** Like `normalizeLongText`, with each run of whitespace collapsed to one space. */
export function normalizeLine(text: string): string {
  return normalizeLongText(text).replace(/\s+/g, ' ');
}

/** Extracts the address from the forms that mail programs copy. A list of addresses stays a list, which is invalid. */
export function normalizeEmail(text: string): string {
  return normalizeLine(text)
    .toLowerCase()
    .replace(/ ?[.,;]$/, '')
    .replace(/^[^<>@]*<([^<>]*)>$/, '$1')
    .replace(/^mailto:/, '')
    .trim();
}

/** Removes the spaces, dots and dashes with which long numbers are printed. */
export function removeDigitSeparators(text: string): string {
  return normalizeLine(text).replace(/[ .\u2010-\u2015-]/g, '');
}
