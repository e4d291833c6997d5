import type { Face } from '~/shared/types';

/** Returns " note" or " coin" if `lines` holds both kinds of the line's value, otherwise "". */
export function getKindSuffix(line: Face, lines: Face[]): string {
  const hasOtherKind = lines.some(({ value, kind }) => value === line.value && kind !== line.kind);
  return hasOtherKind ? ` ${line.kind}` : '';
}
