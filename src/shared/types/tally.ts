import type { NamedFace } from './denomination';
import type { Labels } from './settings';

export interface TallyLine extends NamedFace {
  quantity: number;
  rowTotal: number;
}

/** A count with its totals. Every amount is in whole rupees. */
export interface Tally {
  /** The rows with a quantity above zero, in Counter order. */
  lines: TallyLine[];
  plusAmount: number;
  minusAmount: number;
  expectedAmount: number | null;
  denomTotal: number;
  tallyedTotal: number;
  notesCount: number;
  coinsCount: number;
  amountWords: string;
}

/** The content of a receipt, saved or not. */
export interface TallyRecord extends Tally {
  title: string;
  /** UTC ISO 8601 with milliseconds, like every stored timestamp. */
  countedAt: string;
  description: string | null;
  labelsSnapshot: Labels;
}
