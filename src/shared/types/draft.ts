/** The inputs of the Counter. */
export interface Count {
  /** Quantities above zero, by denomination id. */
  quantities: Record<string, number>;
  plusAmount: number;
  minusAmount: number;
  expectedAmount: number | null;
}

export interface StoredDraft {
  count: Count;
  /** The edit in progress. `count` stays unchanged until it ends. */
  edit: { entryId: string; count: Count } | null;
}
