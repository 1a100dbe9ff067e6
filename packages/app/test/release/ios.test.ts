import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { XMLValidator } from 'fast-xml-parser';
import plist from 'plist';
import sharp from 'sharp';
import xcode from 'xcode';

import { APP, read } from './tools';

const IOS = path.join(APP, 'ios');
const files = readdirSync(path.join(IOS, 'Tarazu'), { recursive: true, encoding: 'utf8' }).map(
  (file) => `Tarazu/${file}`,
);

test('the Xcode project parses, and lists exactly the files that are there', () => {
  const project = xcode.project(path.join(IOS, 'Tarazu.xcodeproj/project.pbxproj')).parseSync();
  const listed = Object.values<{ path?: string }>(project.pbxFileReferenceSection()).flatMap(
    (reference) => reference.path ?? [],
  );
  const present = files.filter((file) => !/\.xcassets\/|\.lproj$|\.DS_Store$/.test(file));

  expect(listed.filter((file) => file.startsWith('Tarazu/')).sort()).toEqual(present.sort());
  expect(project.getBuildProperty('PRODUCT_BUNDLE_IDENTIFIER', 'Release')).toBe('in.tarazu.app');
});

test.each(files.filter((file) => /\.(plist|xcprivacy|entitlements|storyboard)$/.test(file)))(
  '%s is well formed',
  (file) => {
    expect(XMLValidator.validate(read(IOS, file))).toBe(true);
  },
);

test("the app's name and every permission text are in English and in Hindi", () => {
  const info = plist.parse(read(IOS, 'Tarazu/Info.plist')) as Record<string, string>;
  const shown = Object.entries(info).filter(([key]) => /UsageDescription$|DisplayName$/.test(key));
  const texts = (language: string) =>
    Object.fromEntries(
      [...read(IOS, `Tarazu/${language}.lproj/InfoPlist.strings`).matchAll(/^"(\w+)" = "(.+)";$/gm)].map((line) =>
        line.slice(1),
      ),
    );

  expect(texts('en')).toEqual(Object.fromEntries(shown));
  expect(texts('hi')).toEqual(Object.fromEntries(shown.map(([key]) => [key, expect.stringMatching(/^[^a-z]+$/i)])));
});

test('every picture in the catalogue exists, and the icon is as the App Store wants it', async () => {
  const pictures = files
    .filter((file) => file.endsWith('Contents.json'))
    .flatMap(
      (file) =>
        JSON.parse(read(IOS, file)).images?.map(({ filename }: { filename: string }) =>
          path.join(IOS, file, '..', filename),
        ) ?? [],
    );
  expect(pictures.filter((picture) => !existsSync(picture))).toEqual([]);

  const icon = await sharp(pictures.find((picture) => picture.includes('AppIcon'))).metadata();
  expect(icon).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
});

test('the app has a scene, as Xcode 27 demands, whose delegate is compiled', () => {
  const { UIApplicationSceneManifest: scenes } = plist.parse(read(IOS, 'Tarazu/Info.plist'));
  const [scene] = scenes.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  const delegate = scene.UISceneDelegateClassName.replace('$(PRODUCT_MODULE_NAME).', '');

  expect(read(IOS, `Tarazu/${delegate}.swift`)).toContain(`class ${delegate}: UIResponder, UIWindowSceneDelegate`);
  expect(read(IOS, 'Tarazu.xcodeproj/project.pbxproj')).toContain(`${delegate}.swift in Sources */,`);
});
