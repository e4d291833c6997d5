import * as fc from 'fast-check';

import { formatPlural, formatRupees } from '../formatNumber';

describe('formatRupees', () => {
  it.each([
    [0, '₹0'],
    [999, '₹999'],
    [1000, '₹1,000'],
    [123_456, '₹1,23,456'],
    [1_000_000_000, '₹1,00,00,00,000'],
    [-1160, '−₹1,160'],
  ])('formats %i as %s', (amount, expected) => {
    expect(formatRupees(amount)).toBe(expected);
  });

  it("agrees with ICU's en-IN format for every safe integer", () => {
    const icu = new Intl.NumberFormat('en-IN', {
      style: 'currency',
      currency: 'INR',
      maximumFractionDigits: 0,
    });

    fc.assert(
      fc.property(fc.oneof(fc.integer(), fc.maxSafeInteger()), (amount) => {
        expect(formatRupees(amount)).toBe(icu.format(amount).replace('-', '−'));
      }),
    );
  });
});

describe('formatPlural', () => {
  it.each([
    [0, '0 notes'],
    [1, '1 note'],
    [1200, '1,200 notes'],
  ])('formats %i as %s', (count, expected) => {
    expect(formatPlural(count, 'note')).toBe(expected);
  });
});
