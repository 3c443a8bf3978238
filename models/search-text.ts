const COMBINING_MARKS = /[\u0300-\u036f]/g;
const SEPARATORS = /[\s\-\u2010-\u2015'\u2018\u2019"\u201c\u201d.,;:!?()/]+/g;

/** Lower-case letters that Unicode normalisation does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
};

/**
 * Removes case, accents and punctuation, and separates words by one space.
 * Apply it to both the query and the searched text.
 */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(/[ßæœø]/g, letter => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(SEPARATORS, ' ')
    .trim();
}
