import { normalizeText, parseWholeNumber } from '~/shared/lib';
import type { EntrySearch } from '~/shared/types';

/** A hyphen or a minus sign, before or after the rupee sign. */
const NEGATIVE_PREFIX = /^₹? ?[-−]/;

function parseSignedAmount(text: string): number | null {
  const result = parseWholeNumber(text.replace(NEGATIVE_PREFIX, ''), Number.MAX_SAFE_INTEGER);
  if (!result.isValid || result.isEmpty) return null;
  return NEGATIVE_PREFIX.test(text) ? -result.value : result.value;
}

/** Returns null for a blank `query`. */
export function parseSearch(query: string): EntrySearch | null {
  const text = normalizeText(query);
  return text === '' ? null : { text, amount: parseSignedAmount(text) };
}
