import type { ProgressListener } from '../lib';
import type {
  Denomination,
  Entry,
  EntryPage,
  EntryPageRequest,
  Face,
  Settings,
  StoredDraft,
} from '../types';

export interface RecordSet {
  entries: Entry[];
  denominations: Denomination[];
}

interface DatabaseService {
  /** Opens, migrates and seeds the database. It can be called again after success or failure. */
  open: () => Promise<void>;
  /** Inserts `records` in one transaction, replacing stored records that have the same id. */
  importRecords: (records: RecordSet, onProgress: ProgressListener) => Promise<void>;
}

/** Each write changes an entry and its lines in one transaction. */
export interface EntryRepository {
  listPage: (request: EntryPageRequest) => Promise<EntryPage>;
  findById: (id: string) => Promise<Entry | null>;
  countAll: () => Promise<number>;
  /** Returns the `updatedAt` of every entry, by id. */
  listUpdateTimes: () => Promise<Map<string, string>>;
  /** Returns each face that occurs in a line: notes first, then by descending value. */
  listFaces: () => Promise<Face[]>;
  /** Rejects if `entry.id` exists. */
  create: (entry: Entry) => Promise<void>;
  /** Rejects if `entry.id` does not exist. */
  update: (entry: Entry) => Promise<void>;
  delete: (id: string) => Promise<void>;
}

export interface DenominationRepository {
  /** Returns the stored rows in no particular order. */
  listAll: () => Promise<Denomination[]>;
  /** Stores `denomination` and, in the same transaction, removes the row with `replacedId`. */
  save: (denomination: Denomination, replacedId: string) => Promise<void>;
  delete: (id: string) => Promise<void>;
}

export interface StoredSettings extends Settings {
  draft: StoredDraft;
}

export interface SettingsRepository {
  /** Resolves to the unvalidated value of `key`, or to null if none is stored. */
  read: (key: keyof StoredSettings) => Promise<unknown>;
  /** Writes the keys of `values` and leaves the others unchanged. */
  write: (values: Partial<StoredSettings>) => Promise<void>;
}

export interface DatabaseServices {
  database: DatabaseService;
  entries: EntryRepository;
  denominations: DenominationRepository;
}
