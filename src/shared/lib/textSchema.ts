import { z } from 'zod';

/** Only white space, control characters and zero-width characters. */
const BLANK_PATTERN = /^[\s\p{Cc}\p{Cf}]*$/u;

/**
 * Trims `text` and applies Unicode NFC, so that a word matches itself whichever keyboard typed it.
 * NUL is removed because SQLite ends a string there.
 */
export function normalizeText(text: string): string {
  return BLANK_PATTERN.test(text) ? '' : text.replaceAll('\0', '').normalize().trim();
}

/** Counts the code points that would be stored, as SQLite's length() does. */
export function countCharacters(text: string): number {
  return [...normalizeText(text)].length;
}

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(normalizeText)
    .refine((text) => [...text].length <= maxLength, `Use ${maxLength} characters or fewer`);
}

export function createRequiredTextSchema(maxLength: number, emptyMessage: string): z.ZodString {
  return createTextSchema(maxLength).min(1, emptyMessage);
}

/** Blank text parses to null. */
export function createOptionalTextSchema(
  maxLength: number,
): z.ZodType<string | null, string | null> {
  return createTextSchema(maxLength)
    .nullable()
    .transform((text) => (text === '' ? null : text));
}
