import * as fc from 'fast-check';

import { formatRupees } from '../formatNumber';
import { parseWholeNumber } from '../parseWholeNumber';

const MAX = 99_999;

describe('parseWholeNumber', () => {
  it.each([
    '1200',
    '01200',
    '1,200',
    ' 1 200 ',
    '1\u00a0200',
    '₹1,200.00',
    '₹ 1200',
    'Rs. 1,200/-',
    'INR 1200.0',
    '\u200e1200\n',
  ])('parses %j as 1200', (text) => {
    expect(parseWholeNumber(text, MAX)).toEqual({ isValid: true, value: 1200, isEmpty: false });
  });

  it.each([
    'deva',
    'beng',
    'guru',
    'gujr',
    'orya',
    'tamldec',
    'telu',
    'knda',
    'mlym',
    'arabext',
    'olck',
    'mtei',
  ])('parses all ten digits of the %s numbering system', (numberingSystem) => {
    const text = new Intl.NumberFormat('en', { numberingSystem, useGrouping: false }).format(
      1234567890,
    );

    expect(parseWholeNumber(text, Infinity)).toMatchObject({ value: 1234567890 });
  });

  it.each(['', ' ', '₹'])('parses %j as an empty 0', (text) => {
    expect(parseWholeNumber(text, MAX)).toEqual({ isValid: true, value: 0, isEmpty: true });
  });

  it.each([
    '12.5',
    '12.50',
    '12.',
    '.5',
    '1.000',
    '-5',
    '−5',
    '+5',
    '1e3',
    '12a',
    '0x10',
    '12,50',
    '1 2',
    '1,2,3',
    '½',
    '2²',
  ])('rejects %j as not a whole number', (text) => {
    expect(parseWholeNumber(text, MAX)).toEqual({ isValid: false, error: 'notWholeNumber' });
  });

  it('accepts the maximum', () => {
    expect(parseWholeNumber('99999', MAX)).toMatchObject({ value: MAX });
  });

  it.each(['100000', '1,23,456', '9'.repeat(40)])('rejects %j as over the limit', (text) => {
    expect(parseWholeNumber(text, MAX)).toEqual({ isValid: false, error: 'overLimit' });
  });

  it('inverts formatRupees for every non-negative safe integer', () => {
    fc.assert(
      fc.property(fc.maxSafeNat(), (value) => {
        expect(parseWholeNumber(formatRupees(value), Infinity)).toMatchObject({ value });
      }),
    );
  });
});
