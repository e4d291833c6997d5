import type { EntrySearch } from '~/shared/types';

import type { SqlQuery } from './connection';

/** LIKE is a fast prefilter. It folds only ASCII case, so GLOB performs the exact match. */
const SEARCH_SQL = `(
  (title LIKE ? AND title GLOB ?)
  OR (description LIKE ? AND description GLOB ?)
  OR tallyed_total = ?
)`;

const NON_ASCII_CHARACTERS = /[^ -~]/gu;

function getCaseVariants(character: string): string[] {
  const variants = new Set([character, character.toLowerCase(), character.toUpperCase()]);
  return [...variants].filter((variant) => variant.length === character.length);
}

/** Matches `text` as a literal substring in either letter case. */
function buildGlobPattern(text: string): string {
  const parts = [...text].map((character) => {
    const variants = getCaseVariants(character);
    return variants.length > 1 || '*?['.includes(character) ? `[${variants.join('')}]` : character;
  });
  return `*${parts.join('')}*`;
}

/** Matches a superset of `buildGlobPattern(text)`, so `%` and `_` in `text` need no escape. */
function buildLikePattern(text: string): string {
  const substring = text.replace(NON_ASCII_CHARACTERS, (character) =>
    getCaseVariants(character).length > 1 ? '_' : character,
  );
  return `%${substring}%`;
}

export function buildSearchCondition({ text, amount }: EntrySearch): SqlQuery {
  const patterns = [buildLikePattern(text), buildGlobPattern(text)];
  return { sql: SEARCH_SQL, parameters: [...patterns, ...patterns, amount] };
}
