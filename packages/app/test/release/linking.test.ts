import { readdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import { APP, libraries, OUTPUT, read, run, runReactNative } from './tools';

test('autolinking finds both projects, and both halves of every library that has native code', async () => {
  const { project, dependencies } = JSON.parse(await runReactNative('cli.js', 'config'));
  expect(project.android).toMatchObject({
    packageName: 'in.tarazu.app',
    applicationId: 'in.tarazu.app',
    mainActivity: '.MainActivity',
  });
  expect(project.ios.xcodeProject.name).toMatch(/^Tarazu\./);

  const linked = Object.keys(dependencies).filter(
    (name) => dependencies[name].platforms.ios && dependencies[name].platforms.android,
  );
  expect(linked).toContain('@notifee/react-native');
  expect(linked.sort()).toEqual(libraries.map(({ name }) => name).sort());
});

test("codegen accepts every library's specs and our own, for both platforms", async () => {
  const folder = path.join(OUTPUT, 'codegen');
  rmSync(folder, { recursive: true, force: true });
  await runReactNative(
    'scripts/generate-codegen-artifacts.js',
    '--path',
    APP,
    '--targetPlatform',
    'all',
    '--outputPath',
    folder,
    '--forceOutputPath',
  );

  const made = readdirSync(folder, { recursive: true, encoding: 'utf8' });
  const specs = [{ folder: APP }, ...libraries]
    .flatMap((library) => JSON.parse(read(library.folder, 'package.json')).codegenConfig ?? [])
    .filter((config) => !config.includesGeneratedCode)
    .map((config) => config.name);
  expect(specs).toEqual(expect.arrayContaining(['rnscreens', 'TarazuSpecs']));
  for (const platform of ['android', 'ios']) {
    const missing = specs.filter((spec) => !made.some((file) => file.includes(platform) && file.includes(spec)));
    expect({ platform, missing }).toEqual({ platform, missing: [] });
  }
});

test("a debug build is never left asking Metro for a path outside the app's folder", async () => {
  const asked = ['/index.bundle?dev=true&lazy=true', '/node_modules/font/a.ttf?platform=ios'];
  const script = `JSON.stringify(${JSON.stringify(asked)}.map(require('./metro.config').server.rewriteRequestUrl))`;
  expect(JSON.parse(await run(process.execPath, '--print', script))).toEqual([
    '/index.bundle?dev=true&lazy=false',
    '/assets?unstable_path=../../node_modules/font/a.ttf?platform=ios',
  ]);
});
