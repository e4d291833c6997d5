export * from './useAndroidBack';
export * from './useShareFile';
