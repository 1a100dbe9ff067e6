import { readdirSync } from 'node:fs';

const LANGUAGES = readdirSync(new URL('../packages/domain/src/languages', import.meta.url), { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map(({ name }) => name);
const CODE = `/^(${LANGUAGES.join('|')})$/`;

const BRANCHES = [
  `BinaryExpression > Literal[value=${CODE}]`,
  `SwitchCase > Literal.test[value=${CODE}]`,
  `CallExpression[callee.property.name=/^(startsWith|includes)$/] > Literal[value=${CODE}]`,
];

/** Code that lists or tests for a language would leave a new one out. */
const noneSingledOut = {
  meta: {
    messages: {
      table: "Put the text in each language's folder: see docs/languages.md.",
      branch: 'Make what differs between languages a text, or a field of their Locale.',
    },
  },
  create: (context) => ({
    [`ObjectExpression > Property:matches([key.name=${CODE}], [key.value=${CODE}])`]: (node) =>
      context.report({ node, messageId: 'table' }),
    [BRANCHES.join(', ')]: (node) => context.report({ node, messageId: 'branch' }),
  }),
};

export function languageRules(tests) {
  return {
    files: ['packages/*/src/**/*.{ts,tsx}'],
    ignores: tests,
    plugins: { languages: { rules: { 'none-singled-out': noneSingledOut } } },
    rules: { 'languages/none-singled-out': 'error' },
  };
}
