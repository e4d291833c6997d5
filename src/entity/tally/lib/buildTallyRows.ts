import { formatFaceValue, formatRupees, getFaceId, groupDigits, MINUS_SIGN } from '~/shared/lib';
import type { DenominationKind, Labels, NamedFace, Tally, TallyLine } from '~/shared/types';

import { compareWithExpected, type ExpectedComparison } from './compareWithExpected';
import { getKindSuffix } from './getKindSuffix';
import { sumLines } from './sumLines';

interface AmountRow {
  label: string;
  amount: string;
}

export interface QuantityRow extends AmountRow {
  kind: DenominationKind;
  quantity: string;
}

export interface LineRow extends QuantityRow, NamedFace {
  id: string;
  /** True if the tally has this value both as a note and as a coin. */
  hasBothKinds: boolean;
}

interface SummaryRow extends AmountRow {
  id: keyof Labels;
  /** The operator that the row applies to the total, or "". */
  sign: string;
}

/** A tally as formatted text. The detail screen, the copied text and the PDF all render it. */
export interface TallyRows {
  lines: LineRow[];
  /** Notes, then coins. */
  subtotals: QuantityRow[];
  /** Total, Plus and Minus. */
  summary: SummaryRow[];
  tallyed: AmountRow & { isNegative: boolean };
  words: string;
  expected: ExpectedComparison | null;
}

export function buildTallyRows(tally: Tally, labels: Labels): TallyRows {
  function buildLineRow(line: TallyLine): LineRow {
    const kindSuffix = getKindSuffix(line, tally.lines);
    return {
      id: getFaceId(line),
      value: line.value,
      kind: line.kind,
      name: line.name,
      hasBothKinds: kindSuffix !== '',
      label: formatFaceValue(line.value) + kindSuffix,
      quantity: groupDigits(line.quantity),
      amount: formatRupees(line.rowTotal),
    };
  }

  function buildSubtotal(kind: DenominationKind, label: string, quantity: number): QuantityRow {
    const amount = sumLines(tally.lines, kind, 'rowTotal');
    return { kind, label, quantity: groupDigits(quantity), amount: formatRupees(amount) };
  }

  function buildSummaryRow(id: keyof Labels, amount: number, sign: string): SummaryRow {
    return { id, label: labels[id], amount: formatRupees(amount), sign: amount === 0 ? '' : sign };
  }

  return {
    lines: tally.lines.map(buildLineRow),
    subtotals: [
      buildSubtotal('note', 'Notes', tally.notesCount),
      buildSubtotal('coin', 'Coins', tally.coinsCount),
    ],
    summary: [
      buildSummaryRow('total', tally.denomTotal, ''),
      buildSummaryRow('plus', tally.plusAmount, '+'),
      buildSummaryRow('minus', tally.minusAmount, MINUS_SIGN),
    ],
    tallyed: {
      label: labels.tallyed,
      amount: formatRupees(tally.tallyedTotal),
      isNegative: tally.tallyedTotal < 0,
    },
    words: tally.amountWords,
    expected: compareWithExpected(tally),
  };
}
