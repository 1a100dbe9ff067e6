export type { BulkStorage } from './types';
export { bulkStorage, storage } from './storage';
