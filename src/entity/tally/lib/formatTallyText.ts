import type { DateFormatter } from '~/shared/lib';
import type { TallyRecord } from '~/shared/types';

import { buildTallyRows } from './buildTallyRows';

/** Returns the plain text that Copy puts on the clipboard. */
export function formatTallyText(record: TallyRecord, dateFormatter: DateFormatter): string {
  const { lines, subtotals, summary, tallyed, words, expected } = buildTallyRows(
    record,
    record.labelsSnapshot,
  );

  return [
    record.title,
    dateFormatter.formatDateTime(record.countedAt),
    ...lines.map((row) => `${row.label} × ${row.quantity} = ${row.amount}`),
    ...subtotals.map((row) => `${row.label}: ${row.quantity}`),
    ...[...summary, tallyed].map((row) => `${row.label}: ${row.amount}`),
    words,
    ...(expected ? [`Expected: ${expected.amount}`, expected.message] : []),
  ].join('\n');
}
