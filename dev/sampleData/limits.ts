import {
  MAX_AMOUNT,
  MAX_DESCRIPTION_LENGTH,
  MAX_QUANTITY,
  SEED_DENOMINATIONS,
} from '~/shared/consts';
import type { Count, Entry, Labels } from '~/shared/types';

import { buildCount, buildEntry } from './buildEntry';

const SERIAL_NUMBER = 99;

export const LONGEST_TITLE = 'Wholesale Market Main Counter, Diwali Weekend Closing Amount';

export const LONGEST_LABELS: Labels = {
  total: 'Money Counted Within',
  plus: 'Morning Float Amount',
  minus: 'Wages And Commission',
  tallyed: 'Closing Cash Balance',
};

export const LARGEST_COUNT: Count = buildCount({
  quantities: Object.fromEntries(SEED_DENOMINATIONS.map(({ id }) => [id, MAX_QUANTITY])),
  plusAmount: MAX_AMOUNT,
});

export const LARGEST_ENTRY: Entry = buildEntry(
  {
    ...LARGEST_COUNT,
    expectedAmount: MAX_AMOUNT,
    title: LONGEST_TITLE,
    countedAt: new Date().toISOString(),
    description: 'Counted twice. दो बार गिना गया। '.repeat(10).slice(0, MAX_DESCRIPTION_LENGTH),
    labels: LONGEST_LABELS,
  },
  SERIAL_NUMBER,
);
