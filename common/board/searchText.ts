/** Letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_EQUIVALENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  þ: 'th',
};

/** Removes the differences in case, accents, punctuation and spacing that a search ignores. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’ʻ.]/g, '')
    .replace(/[ßæœøđðħıłþ]/g, (letter) => LETTER_EQUIVALENTS[letter] ?? letter)
    .replace(/[\s,-]+/g, ' ')
    .trim();
}

/** Returns a predicate: does text from `normalizeSearchText` contain every word of `query`? */
export function createSearchMatcher(query: string): (normalizedText: string) => boolean {
  const words = normalizeSearchText(query).split(' ');
  return (normalizedText) => words.every((word) => normalizedText.includes(word));
}
