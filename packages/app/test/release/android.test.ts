import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { strFromU8, unzipSync } from 'fflate';

import { APP, libraries, read } from './tools';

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

const libraryFiles = libraries.flatMap(({ folder }) =>
  readdirSync(`${folder}/android`, { recursive: true, encoding: 'utf8' })
    .filter((file) => !file.startsWith('build/'))
    .map((file) => path.join(folder, 'android', file)),
);

function manifestsIn(file: string): string[] {
  if (/AndroidManifest\w*\.xml$/.test(file)) return [read(file)];
  // One of Bugsnag's archives is an error page.
  const archive = file.endsWith('.aar') && readFileSync(file);
  return archive && archive.indexOf('PK') === 0 ? [strFromU8(unzipSync(archive)['AndroidManifest.xml']!)] : [];
}

test("merged with the libraries' manifests, ours wants notifications and five permissions that need no asking", () => {
  const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' });
  const permissions = [read(MAIN, 'AndroidManifest.xml'), ...libraryFiles.flatMap(manifestsIn)]
    .flatMap((xml) => parser.parse(xml).manifest['uses-permission'] ?? [])
    .map((entry) => ({ name: entry['android:name'].split('.').at(-1), isRemoved: entry['tools:node'] === 'remove' }));
  const wanted = new Set(permissions.map(({ name }) => name));
  for (const { name, isRemoved } of permissions) if (isRemoved) wanted.delete(name);

  expect([...wanted].sort().join(' ')).toBe(
    'ACCESS_NETWORK_STATE INTERNET POST_NOTIFICATIONS RECEIVE_BOOT_COMPLETED VIBRATE WAKE_LOCK',
  );
});

test('every library that compiles C++ asks for 16 KB pages, which NDK 27 does not give by itself', () => {
  const scripts = libraryFiles.filter((file) => /build\.gradle(\.kts)?$/.test(file));
  const withCpp = scripts.filter((file) => read(file).includes('externalNativeBuild'));
  expect(withCpp).not.toEqual([]);
  expect(withCpp.filter((file) => !read(file).includes('ANDROID_SUPPORT_FLEXIBLE_PAGE_SIZES=ON'))).toEqual([]);
});
