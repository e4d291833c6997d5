import type { HistorySort } from './settings';
import type { TallyRecord } from './tally';

export interface Entry extends TallyRecord {
  id: string;
  createdAt: string;
  updatedAt: string;
}

/** The sort key of an entry. A page starts after its cursor. */
export type EntryCursor = Pick<Entry, 'countedAt' | 'createdAt' | 'id'>;

export interface EntrySearch {
  /** Matches a substring of the title or the description, in any letter case. */
  text: string;
  /** Matches `tallyedTotal` exactly. */
  amount: number | null;
}

export interface EntryPageRequest {
  sort: HistorySort;
  limit: number;
  cursor: EntryCursor | null;
  search: EntrySearch | null;
}

export interface EntryPage {
  entries: Entry[];
  /** Null on the last page. */
  nextCursor: EntryCursor | null;
}
