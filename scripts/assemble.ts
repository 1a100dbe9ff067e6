// Puts the built server, its migrations and the browser app together as the `tarazu` package.
import { cp, rm } from 'node:fs/promises';

await rm('dist', { recursive: true, force: true });
await cp('packages/server/dist', 'dist', { recursive: true });
await cp('packages/server/migrations', 'dist/migrations', { recursive: true });
await cp('packages/app/dist', 'dist/app', { recursive: true });
