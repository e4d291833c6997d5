import { sumBy } from '~/shared/lib';
import type { DenominationKind, TallyLine } from '~/shared/types';

/** Sums `field` over the lines of one `kind`. */
export function sumLines(
  lines: TallyLine[],
  kind: DenominationKind,
  field: 'quantity' | 'rowTotal',
): number {
  return sumBy(lines, (line) => (line.kind === kind ? line[field] : 0));
}
