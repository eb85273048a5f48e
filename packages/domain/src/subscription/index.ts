export * from './access';
export * from './notice';
export * from './storeEntitlement';
