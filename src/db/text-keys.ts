/** Accents of Latin, Greek and Cyrillic letters, Hebrew points and Arabic vowel marks. */
const DIACRITICS = /[\u0300-\u036f\u0591-\u05bd\u064b-\u065f]/g;

/** Characters that Unicode normalisation leaves alone, and what users type for them. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

const SORTED_DIGIT_COUNT = 10;

/** Removes differences of case, accent, character width and spacing. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITICS, '')
    .replace(REPLACED_CHARACTERS, (character) => REPLACEMENTS[character])
    .replace(/[\s\0]+/g, ' ')
    .trim();
}

/** Returns a key whose binary order is alphabetical, with "Part 2" before "Part 10". */
export function createSortKey(text: string): string {
  return foldText(text).replace(/\d+/g, (digits) => digits.padStart(SORTED_DIGIT_COUNT, '0'));
}
