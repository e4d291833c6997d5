export type DenominationKind = 'note' | 'coin';

/** The identity of a denomination: a ₹20 note and a ₹20 coin are different faces. */
export interface Face {
  /** Whole rupees. */
  value: number;
  kind: DenominationKind;
}

export interface NamedFace extends Face {
  name: string | null;
}

export interface Denomination extends NamedFace {
  id: string;
  isCustom: boolean;
  isActive: boolean;
  sortOrder: number;
}
