// A child process does not inherit the TypeScript loader.
import { register } from 'tsx/esm/api';

register();
await import('../src/features/trades/documents/pictureWorker.ts');
