import * as fc from 'fast-check';

import { formatAmountInWords } from '../formatAmountInWords';

const ONES = `Zero One Two Three Four Five Six Seven Eight Nine Ten Eleven Twelve Thirteen Fourteen
  Fifteen Sixteen Seventeen Eighteen Nineteen`.split(/\s+/);
const TENS = 'Twenty Thirty Forty Fifty Sixty Seventy Eighty Ninety'.split(' ');
const UNITS = Object.entries({ Crore: 1e7, Lakh: 1e5, Thousand: 1e3, Hundred: 100 });

function parseWords(words: string[]): number {
  if (words[0] === 'Minus') return -parseWords(words.slice(1));
  for (const [name, size] of UNITS) {
    const index = words.lastIndexOf(name);
    if (index >= 0)
      return parseWords(words.slice(0, index)) * size + parseWords(words.slice(index + 1));
  }
  return words
    .map((word) => (TENS.includes(word) ? (TENS.indexOf(word) + 2) * 10 : ONES.indexOf(word)))
    .reduce((sum, value) => sum + value, 0);
}

describe('formatAmountInWords', () => {
  it.each([
    [0, 'Zero Only'],
    [1100, 'One Thousand One Hundred Only'],
    [2500, 'Two Thousand Five Hundred Only'],
    [100_019, 'One Lakh Nineteen Only'],
    [1_234_567, 'Twelve Lakh Thirty Four Thousand Five Hundred Sixty Seven Only'],
    [1e9, 'One Hundred Crore Only'],
    [1e12, 'One Lakh Crore Only'],
    [-1160, 'Minus One Thousand One Hundred Sixty Only'],
  ])('spells %i as %s', (amount, expected) => {
    expect(formatAmountInWords(amount)).toBe(expected);
  });

  it('round-trips every safe integer', () => {
    fc.assert(
      fc.property(fc.oneof(fc.nat(1000), fc.integer(), fc.maxSafeInteger()), (amount) => {
        expect(parseWords(formatAmountInWords(amount).split(' ').slice(0, -1))).toBe(amount);
      }),
    );
  });
});
