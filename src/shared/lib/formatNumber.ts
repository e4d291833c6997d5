export const MINUS_SIGN = '−';

/** Groups a non-negative integer by thousand, lakh and crore: 1234567 is "12,34,567". */
export function groupDigits(value: number): string {
  return String(value).replace(/\B(?=(\d{2})*\d{3}$)/g, ',');
}

export function formatRupees(amount: number): string {
  return `${amount < 0 ? MINUS_SIGN : ''}₹${groupDigits(Math.abs(amount))}`;
}

/** Returns, for example, "1 note" or "1,200 notes". `noun` must have a regular plural. */
export function formatPlural(count: number, noun: string): string {
  return `${groupDigits(count)} ${noun}${count === 1 ? '' : 's'}`;
}
