import { formatRupees } from '~/shared/lib';
import type { Tally } from '~/shared/types';

export interface ExpectedComparison {
  outcome: 'short' | 'excess' | 'match';
  /** The formatted expected amount. */
  amount: string;
  message: string;
}

/** Returns a negative amount for a shortfall, and null if there is no expected amount. */
export function calculateDifference({ tallyedTotal, expectedAmount }: Tally): number | null {
  return expectedAmount === null ? null : tallyedTotal - expectedAmount;
}

/** Returns null if the tally has no expected amount. */
export function compareWithExpected(tally: Tally): ExpectedComparison | null {
  const difference = calculateDifference(tally);
  if (tally.expectedAmount === null || difference === null) return null;
  const amount = formatRupees(tally.expectedAmount);

  if (difference < 0) {
    return { outcome: 'short', amount, message: `Short by ${formatRupees(-difference)}` };
  }
  if (difference > 0) {
    return { outcome: 'excess', amount, message: `Excess of ${formatRupees(difference)}` };
  }
  return { outcome: 'match', amount, message: 'Matches' };
}
