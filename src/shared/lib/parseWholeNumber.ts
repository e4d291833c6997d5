export type WholeNumberError = 'notWholeNumber' | 'overLimit';

export type WholeNumberResult =
  { isValid: true; value: number; isEmpty: boolean } | { isValid: false; error: WholeNumberError };

/** The code point of each script's zero. Digits 1 to 9 follow it. */
const ZERO_CODE_POINTS = Object.values({
  arabic: 0x0660,
  urdu: 0x06f0,
  devanagari: 0x0966,
  bengali: 0x09e6,
  gurmukhi: 0x0a66,
  gujarati: 0x0ae6,
  odia: 0x0b66,
  tamil: 0x0be6,
  telugu: 0x0c66,
  kannada: 0x0ce6,
  malayalam: 0x0d66,
  tibetan: 0x0f20,
  limbu: 0x1946,
  lepcha: 0x1c40,
  olChiki: 0x1c50,
  meeteiMayek: 0xabf0,
  fullwidth: 0xff10,
});

const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
const CURRENCY_PREFIX = /^(₹|₨|rs\.?|inr|रु\.?) ?/i;
/** Zero paise (".00") and the "/-" that closes a written amount. */
const WHOLE_AMOUNT_SUFFIX = /(\d)(\.00?)?( ?\/-)?$/;
/** Ungrouped, Indian or international grouping. "12,50" is ambiguous and matches none. */
const DIGIT_PATTERNS = [/^\d*$/, /^\d{1,2}([, ]\d{2})*[, ]\d{3}$/, /^\d{1,3}([, ]\d{3})+$/];

function convertToAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

/** Parses typed or pasted `text` as an integer from 0 to `max`. Empty text is 0. */
export function parseWholeNumber(text: string, max: number): WholeNumberResult {
  const groupedDigits = text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/\D/g, convertToAsciiDigit)
    .replace(/\s+/g, ' ')
    .trim()
    .replace(CURRENCY_PREFIX, '')
    .replace(WHOLE_AMOUNT_SUFFIX, '$1');

  if (!DIGIT_PATTERNS.some((pattern) => pattern.test(groupedDigits))) {
    return { isValid: false, error: 'notWholeNumber' };
  }
  const value = Number(groupedDigits.replace(/[, ]/g, ''));
  if (value > max) {
    return { isValid: false, error: 'overLimit' };
  }
  return { isValid: true, value, isEmpty: groupedDigits === '' };
}
