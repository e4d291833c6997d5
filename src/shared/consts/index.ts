export * from './denominations';
export * from './limits';
export * from './receiptPage';
