import dayjs from 'dayjs';
import { createCustomDenomination } from '~/entity/denomination';
import type { Count, Denomination, Entry } from '~/shared/types';

import { buildCount, buildEntry, type EntryOptions } from './buildEntry';

export const MEAL_COUPON: Denomination = createCustomDenomination(
  { value: 150, kind: 'note', name: 'Meal coupon' },
  true,
);

/** ₹79,306 in 259 notes and 83 coins. */
export const REFERENCE_COUNT: Count = buildCount({
  quantities: {
    'note-500': 124,
    'note-200': 37,
    'note-100': 86,
    'note-50': 12,
    'coin-20': 9,
    'coin-10': 45,
    'coin-5': 8,
    'coin-2': 15,
    'coin-1': 6,
  },
});

function getPastTimestamp(daysAgo: number, hour: number, minute: number): string {
  return dayjs().subtract(daysAgo, 'day').startOf('day').hour(hour).minute(minute).toISOString();
}

const SAMPLE_OPTIONS: EntryOptions[] = [
  { title: 'Evening closing', countedAt: getPastTimestamp(0, 21, 38), ...REFERENCE_COUNT },
  {
    title: 'Bank deposit',
    countedAt: getPastTimestamp(0, 11, 5),
    quantities: { 'note-500': 60, 'note-200': 50, 'note-100': 100 },
    expectedAmount: 50_000,
  },
  {
    title: 'Morning shift',
    countedAt: getPastTimestamp(1, 14, 5),
    description: 'Paid the milk supplier from the drawer.',
    quantities: { 'note-500': 12, 'note-100': 30, 'note-50': 41, 'coin-10': 64 },
    plusAmount: 300,
    minusAmount: 800,
  },
  {
    title: 'Year-end count',
    countedAt: getPastTimestamp(8, 22, 15),
    quantities: { 'note-2000': 8, 'note-500': 160, 'note-200': 92, 'note-100': 88, 'coin-2': 128 },
    expectedAmount: 123_650,
  },
  {
    title: 'Petty cash',
    countedAt: getPastTimestamp(10, 18, 30),
    customFaces: [MEAL_COUPON],
    quantities: { 'coin-5': 8, [MEAL_COUPON.id]: 2 },
    minusAmount: 1500,
  },
  {
    title: 'Counter 2',
    countedAt: getPastTimestamp(12, 20, 45),
    quantities: { 'note-500': 25, 'note-100': 42 },
    expectedAmount: 16_650,
  },
];

export const SAMPLE_ENTRIES: Entry[] = SAMPLE_OPTIONS.map(buildEntry);
