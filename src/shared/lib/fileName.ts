import { formatLocalDay } from './dateFormatter';

/** At 4 bytes a character, this keeps a name under the 255-byte limit of phone file systems. */
const MAX_SUBJECT_LENGTH = 50;

/** Returns, for example, "Ginti-Evening-closing-2027-01-08.pdf". Letters of any script are kept. */
export function buildFileName(subject: string, date: string | Date, extension: string): string {
  const shortSubject = [...subject].slice(0, MAX_SUBJECT_LENGTH).join('');
  const words = shortSubject.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [];
  return `${['Ginti', ...words, formatLocalDay(date)].join('-')}.${extension}`;
}
