const importedNames = jest.requireActual('../../scripts/importedNames');

const namesIn = (source: string) => importedNames('a.ts', source, ['zod']).map(({ name }: { name: string }) => name);

test.each([
  ["import { array as list, type ZodType } from 'zod'; import { sum } from 'other';", ['array']],
  ["import * as z from 'zod'; const day: z.ZodType = z.iso.date(); const f = (z) => z.other;", ['iso']],
  ["export { int as whole } from 'zod';", ['int']],
  ["import type * as z from 'zod';", []],
])('%s takes %j', (source, names) => {
  expect(namesIn(source)).toEqual(names);
});

test.each([
  "import z from 'zod';",
  "import * as z from 'zod'; const { int } = z;",
  "import * as z from 'zod'; z[kind]();",
  "export * from 'zod';",
  "import('zod');",
  "require('zod');",
])('%s stops the build, since its names cannot be told', (source) => {
  expect(() => namesIn(source)).toThrow('a.ts:1: import from zod by name');
});

export {};
