export type * from './device';
export type * from './repositories';
export * from './QueryProvider';
export * from './ServicesProvider';
export * from './useDateFormatter';
export * from './useIsKeyboardVisible';
