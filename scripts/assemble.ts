// Puts the built server, its migrations, its font and the browser app together as the `tarazu` package.
import { cp, rm } from 'node:fs/promises';

import { FONT_FILES } from '../packages/server/src/platform/layout';

await rm('dist', { recursive: true, force: true });
await cp('packages/server/dist', 'dist', { recursive: true });
await cp('packages/server/migrations', 'dist/migrations', { recursive: true });
await cp('packages/app/dist', 'dist/app', { recursive: true });
for (const file of [...Object.values(FONT_FILES), 'LICENSE_FONT']) {
  await cp(`node_modules/@expo-google-fonts/noto-sans-devanagari/${file}`, `dist/fonts/${file}`);
}
