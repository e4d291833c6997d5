import type { Denomination } from './denomination';

/** The Counter field that the software keyboard is open for, and its focus navigation. */
export interface TypingPosition {
  /** Undefined in an amount field. */
  denomination: Denomination | undefined;
  nextDenomination: Denomination | undefined;
  hasPrevious: boolean;
  goToPrevious: () => void;
  goToNext: () => void;
}
