import { BUILT_IN_DENOMINATIONS } from '~/shared/consts';
import { buildCount, buildCustom } from '~test/fixtures/entries';

import { calculateTally } from '../calculateTally';

const COMMON_QUANTITIES = {
  'note-500': 124,
  'note-200': 37,
  'note-100': 86,
  'note-50': 12,
  'coin-5': 8,
  'coin-2': 15,
  'coin-1': 6,
};

describe('calculateTally', () => {
  it.each([
    ['coin', 259, 83],
    ['note', 313, 29],
  ])('totals the reference count with ₹20 and ₹10 as %ss', (kind, notesCount, coinsCount) => {
    const quantities = { ...COMMON_QUANTITIES, [`${kind}-20`]: 9, [`${kind}-10`]: 45 };

    const tally = calculateTally(BUILT_IN_DENOMINATIONS, buildCount({ quantities }));

    expect(tally).toMatchObject({ tallyedTotal: 79_306, notesCount, coinsCount });
  });

  it('ignores a quantity whose denomination is not listed', () => {
    const count = buildCount({ quantities: { 'note-150': 1, 'note-500': 1 } });

    expect(calculateTally([buildCustom(150)], count).denomTotal).toBe(150);
  });

  it('has lines only for quantities above zero', () => {
    const tally = calculateTally(
      BUILT_IN_DENOMINATIONS,
      buildCount({ quantities: { 'coin-2': 3 } }),
    );

    expect(tally.lines).toEqual([{ value: 2, kind: 'coin', name: null, quantity: 3, rowTotal: 6 }]);
  });
});
