import { getFaceId, sumBy } from '~/shared/lib';
import type { Count, DenominationKind, NamedFace, Tally, TallyLine } from '~/shared/types';

import { formatAmountInWords } from './formatAmountInWords';

function countPieces(lines: TallyLine[], kind: DenominationKind): number {
  return sumBy(lines, (line) => (line.kind === kind ? line.quantity : 0));
}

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
    notesCount: countPieces(lines, 'note'),
    coinsCount: countPieces(lines, 'coin'),
    amountWords: formatAmountInWords(tallyedTotal),
  };
}
