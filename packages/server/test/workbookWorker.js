// A worker thread does not inherit the TypeScript loader.
import { register } from 'tsx/esm/api';

register();
await import('../src/features/imports/formats/workbookWorker.ts');
