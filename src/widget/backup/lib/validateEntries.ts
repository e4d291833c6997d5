import type { z } from 'zod';

import { getCountFromTally } from '~/entity/draft';
import { calculateTally } from '~/entity/tally';
import { getFaceId, groupDigits } from '~/shared/lib';
import type { Entry } from '~/shared/types';

import { BackupError, entrySchema } from './backupFormat';

const DERIVED_FIELDS = [
  'denomTotal',
  'tallyedTotal',
  'notesCount',
  'coinsCount',
  'amountWords',
] as const;

function hasConsistentTotals(entry: Entry): boolean {
  const tally = calculateTally(entry.lines, getCountFromTally(entry));
  return (
    DERIVED_FIELDS.every((field) => entry[field] === tally[field]) &&
    entry.lines.every((line, index) => line.rowTotal === tally.lines[index]?.rowTotal)
  );
}

/** Returns, for example, `a missing or invalid “lines.0.quantity”`. */
export function describeFirstIssue({ issues }: z.ZodError): string {
  const path = issues[0]?.path.join('.');
  return path ? `a missing or invalid “${path}”` : 'no readable details';
}

/** Returns a function that validates the entries of one backup in order, or throws BackupError. */
export function createEntryValidator(): (input: unknown) => Entry {
  const seenIds = new Set<string>();

  return (input) => {
    const position = `Count ${groupDigits(seenIds.size + 1)}`;
    const { data: entry, error } = entrySchema.safeParse(input);
    if (!entry) throw new BackupError(`${position} has ${describeFirstIssue(error)}.`);

    const subject = `${position}, “${entry.title}”,`;
    if (seenIds.has(entry.id)) {
      throw new BackupError(`${subject} is in the backup twice.`);
    }
    if (new Set(entry.lines.map(getFaceId)).size < entry.lines.length) {
      throw new BackupError(`${subject} lists a denomination twice.`);
    }
    if (!hasConsistentTotals(entry)) {
      throw new BackupError(`${subject} has totals that do not match its notes and coins.`);
    }
    seenIds.add(entry.id);
    return entry;
  };
}
