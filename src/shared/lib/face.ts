import type { Face } from '../types';

/**
 * Returns the id of the denomination with this face. Because the id changes with the value and
 * the kind, a draft quantity can never be multiplied by a value that it was not entered for.
 */
export function getFaceId({ value, kind }: Face): string {
  return `${kind}-${value}`;
}

/** Formats a value as printed on the currency, without grouping: "₹2000". */
export function formatFaceValue(value: number): string {
  return `₹${value}`;
}

/** Returns, for example, "₹500 note". */
export function formatFace({ value, kind }: Face): string {
  return `${formatFaceValue(value)} ${kind}`;
}
