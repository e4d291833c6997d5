export type * from './denomination';
export type * from './draft';
export type * from './entry';
export type * from './settings';
export type * from './tally';
export type * from './typingPosition';
