import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { XMLParser, XMLValidator } from 'fast-xml-parser';

import { APP, read } from './tools';

const MAIN = 'android/app/src/main';
const files = readdirSync(path.join(APP, MAIN), { recursive: true, encoding: 'utf8' });
const xmlFiles = files.filter((file) => file.endsWith('.xml'));

const captures = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map((match) => match.slice(1).join('/'));

test.each(['settings.gradle', 'build.gradle', 'app/build.gradle'])('every path in %s exists', (script) => {
  const paths = captures(read('android', script), /(?:file|includeBuild)\("([^"]+)"\)/g);
  expect(paths).not.toEqual([]);
  expect(paths.filter((named) => !existsSync(path.join(APP, 'android', path.dirname(script), named)))).toEqual([]);
});

test('Gradle bundles afresh after a change in any of our packages that the app uses', () => {
  const used = captures(Object.keys(JSON.parse(read('package.json')).dependencies).join(), /@tarazu\/(\w+)/g);
  expect(captures(read('android/app/build.gradle'), /inputs\.dir\(.*\/(\w+)\/src"/g)).toEqual(used);
});

test.each(xmlFiles)('%s is well formed', (file) => {
  expect(XMLValidator.validate(read(MAIN, file))).toBe(true);
});

test('every resource that the XML, the Kotlin or the notifications name exists', () => {
  const xml = xmlFiles.map((file) => read(MAIN, file)).join('');
  const defined = [
    ...captures(xml, /<(color|string|style) name="(\w+)"/g),
    ...captures(files.join('\n'), /^res\/([a-z]+)[^/]*\/(\w+)\./gm),
  ];
  const used = [
    ...captures(xml, /@(\w+)\/(\w+)/g),
    ...captures(read(MAIN, 'java/in/tarazu/app/MainActivity.kt'), /\bR\.(\w+)\.(\w+)/g),
    `drawable/${captures(read('src/platform/notifications/notifications.native.ts'), /smallIcon: '(\w+)'/g)}`,
  ];
  expect(used.filter((resource) => !defined.includes(resource))).toEqual([]);
});

test('of the permissions that a user is asked for, the app wants only notifications', () => {
  const { manifest } = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' }).parse(
    read(MAIN, 'AndroidManifest.xml'),
  );
  const wanted = (manifest['uses-permission'] as Record<string, string>[])
    .filter((permission) => permission['tools:node'] !== 'remove')
    .map((permission) => permission['android:name']!.replace('android.permission.', ''));
  const grantedAtInstall = ['INTERNET', 'ACCESS_NETWORK_STATE', 'VIBRATE', 'RECEIVE_BOOT_COMPLETED', 'WAKE_LOCK'];
  expect(wanted.filter((permission) => !grantedAtInstall.includes(permission))).toEqual(['POST_NOTIFICATIONS']);
});
