import { getFaceId, sumBy } from '~/shared/lib';
import type { Count, NamedFace, Tally } from '~/shared/types';

import { formatAmountInWords } from './formatAmountInWords';
import { sumLines } from './sumLines';

/** Totals `count` over `faces`. A quantity for any other denomination is ignored. */
export function calculateTally(faces: NamedFace[], count: Count): Tally {
  const { quantities, plusAmount, minusAmount, expectedAmount } = count;
  const lines = faces
    .map(({ value, kind, name }) => {
      const quantity = quantities[getFaceId({ value, kind })] ?? 0;
      return { value, kind, name, quantity, rowTotal: value * quantity };
    })
    .filter((line) => line.quantity > 0);
  const denomTotal = sumBy(lines, (line) => line.rowTotal);
  const tallyedTotal = denomTotal + plusAmount - minusAmount;

  return {
    lines,
    plusAmount,
    minusAmount,
    expectedAmount,
    denomTotal,
    tallyedTotal,
    notesCount: sumLines(lines, 'note', 'quantity'),
    coinsCount: sumLines(lines, 'coin', 'quantity'),
    amountWords: formatAmountInWords(tallyedTotal),
  };
}
