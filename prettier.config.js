export default {
  printWidth: 120,
  singleQuote: true,
  plugins: ['@ianvs/prettier-plugin-sort-imports'],
  importOrder: [
    '<TYPES>^(node:)',
    '<TYPES>',
    '<TYPES>^[.]',
    '',
    '<BUILTIN_MODULES>',
    '',
    '^react$',
    '<THIRD_PARTY_MODULES>',
    '',
    '^@tarazu/',
    '^[.][.]',
    '^[.]',
  ],
};
