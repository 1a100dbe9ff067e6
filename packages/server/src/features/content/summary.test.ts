import fc from 'fast-check';
import { expect, test } from 'vitest';

import { summarise } from './summary';

test('a summary is the prose without its marks, headings or tables', () => {
  const body =
    '# Today\n\n**Chana** is [firm](https://example.com) &amp; scarce.\n\n|a|b|\n|-|-|\n|1|2|\n\n- Indore\n- Dewas';
  expect(summarise(body)).toBe('Chana is firm & scarce. Indore · Dewas');
});

test('a long body is cut between words', () => {
  expect(summarise('आवक बढ़ी '.repeat(100))).toMatch(/^(आवक |बढ़ी )+(आवक|बढ़ी)…$/);
});

test('any body gives a short summary that can be stored', () => {
  const piece = fc.constantFrom('>', '- ', '*', '[', '](', '🌾', 'a', '\n', '`');
  const body = fc.array(fc.tuple(piece, fc.nat(1200)), { maxLength: 4 });
  fc.assert(
    fc.property(body, (runs) => {
      const summary = summarise(runs.map(([text, times]) => text.repeat(times)).join(''));
      return summary.isWellFormed() && [...summary].length <= 181;
    }),
    { seed: 5, numRuns: 60 },
  );
});
