export * from './account';
export * from './billing';
export * from './bills';
export * from './marks';
export * from './rates';
export * from './receipts';
