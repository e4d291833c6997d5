import { type DateFormatter, formatPlural } from '~/shared/lib';
import type { Tally, TallyLine } from '~/shared/types';

import { getKindSuffix } from './getKindSuffix';

const NO_BREAK_SPACE = '\u00a0';

/** Returns, for example, "259 notes · 1 coin". */
export function formatPieceCounts({ notesCount, coinsCount }: Tally): string {
  return `${formatPlural(notesCount, 'note')} · ${formatPlural(coinsCount, 'coin')}`;
}

/** Returns, for example, "500 × 12, 100 × 30". The text can wrap only after a comma. */
export function formatCompactBreakdown(lines: TallyLine[]): string {
  return lines
    .map((line) => `${line.value}${getKindSuffix(line, lines)} × ${line.quantity}`)
    .map((text) => text.replaceAll(' ', NO_BREAK_SPACE))
    .join(', ');
}

export function formatDefaultTitle(countedAt: string, dateFormatter: DateFormatter): string {
  return `Cash count ${dateFormatter.formatDate(countedAt)}`;
}
