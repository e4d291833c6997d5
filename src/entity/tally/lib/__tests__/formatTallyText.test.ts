import { buildEntry, DATE_FORMATTER } from '~test/fixtures/entries';

import { formatCompactBreakdown } from '../formatSummary';
import { formatTallyText } from '../formatTallyText';

const BOTH_KINDS = buildEntry({ quantities: { 'coin-20': 1, 'note-20': 2, 'note-10': 3 } });

describe('formatTallyText', () => {
  it("uses the entry's own labels", () => {
    const entry = buildEntry({
      labelsSnapshot: { total: 'A', plus: 'B', minus: 'C', tallyed: 'D' },
    });

    expect(formatTallyText(entry, DATE_FORMATTER)).toContain('A: ₹500\nB: ₹0\nC: ₹0\nD: ₹500');
  });

  it('names the kind only for a value that occurs as both', () => {
    expect(formatTallyText(BOTH_KINDS, DATE_FORMATTER)).toContain(
      '₹20 coin × 1 = ₹20\n₹20 note × 2 = ₹40\n₹10 × 3 = ₹30',
    );
  });

  it('puts the expected amount after the words', () => {
    expect(formatTallyText(buildEntry({ expectedAmount: 694 }), DATE_FORMATTER)).toMatch(
      /Five Hundred Only\nExpected: ₹694\nShort by ₹194$/,
    );
  });
});

describe('formatCompactBreakdown', () => {
  it('names the kind only for a value that occurs as both', () => {
    expect(formatCompactBreakdown(BOTH_KINDS.lines).replace(/\s/g, ' ')).toBe(
      '20 coin × 1, 20 note × 2, 10 × 3',
    );
  });

  it('can wrap only between lines', () => {
    expect(formatCompactBreakdown(BOTH_KINDS.lines).split(' ')).toHaveLength(3);
  });
});
