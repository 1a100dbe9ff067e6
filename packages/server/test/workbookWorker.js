// A child process does not inherit the TypeScript loader.
import { register } from 'tsx/esm/api';

register();
await import('../src/platform/sheets/workbooks/worker.ts');
