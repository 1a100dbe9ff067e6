/** A cast would let rupees pass for paise, a hundredfold error. */
const noCast = {
  meta: { messages: { cast: 'Make or convert an amount with a function of @tarazu/domain/money.' } },
  create: (context) => ({
    'TSAsExpression > .typeAnnotation': (node) => {
      if (/^(Paise|Rupees)\b/.test(context.sourceCode.getText(node))) context.report({ node, messageId: 'cast' });
    },
  }),
};

export function moneyRules(tests) {
  return {
    files: ['packages/*/src/**/*.{ts,tsx}'],
    ignores: [...tests, 'packages/domain/src/money/index.ts'],
    plugins: { money: { rules: { 'no-cast': noCast } } },
    rules: { 'money/no-cast': 'error' },
  };
}
