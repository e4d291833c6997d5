import { shallow } from 'zustand/shallow';

import { getFaceId } from '~/shared/lib';
import type { Count, Tally } from '~/shared/types';

export const EMPTY_COUNT: Count = {
  quantities: {},
  plusAmount: 0,
  minusAmount: 0,
  expectedAmount: null,
};

/** Returns the Counter inputs that produce `tally`. */
export function getCountFromTally(tally: Tally): Count {
  const { lines, plusAmount, minusAmount, expectedAmount } = tally;
  const quantities = Object.fromEntries(lines.map((line) => [getFaceId(line), line.quantity]));
  return { quantities, plusAmount, minusAmount, expectedAmount };
}

/** True if any quantity or adjustment is above zero. An expected amount is not cash. */
export function hasCash({ quantities, plusAmount, minusAmount }: Count): boolean {
  return Object.keys(quantities).length > 0 || plusAmount > 0 || minusAmount > 0;
}

export function replaceQuantity(count: Count, denominationId: string, quantity: number): Count {
  const { [denominationId]: previousQuantity, ...quantities } = count.quantities;
  if (quantity > 0) quantities[denominationId] = quantity;
  return { ...count, quantities };
}

export function areCountsEqual(first: Count, second: Count): boolean {
  const { quantities: firstQuantities, ...firstAmounts } = first;
  const { quantities: secondQuantities, ...secondAmounts } = second;
  return shallow(firstQuantities, secondQuantities) && shallow(firstAmounts, secondAmounts);
}
