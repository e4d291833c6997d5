/** The inputs of the Counter. */
export interface Count {
  /** Quantities above zero, by denomination id. */
  quantities: Record<string, number>;
  plusAmount: number;
  minusAmount: number;
  expectedAmount: number | null;
}

/** The Save sheet's fields. A missing field takes its default. */
export interface DraftDetails {
  title?: string;
  countedAt?: string;
  description?: string;
}

/** What the user has entered for one entry, new or edited. */
export interface Workspace {
  count: Count;
  details: DraftDetails;
}

export interface StoredDraft extends Workspace {
  edit: (Workspace & { entryId: string }) | null;
}
