import type { Outcome } from '../hermes/engines';

import { execFileSync } from 'node:child_process';

import { buildWorkloads, HERMES } from '../hermes/engines';
import { BUILD_TIMEOUT_MS } from './build';

const PDF_IN_BASE64 = /^JVBERi/;

/** A PDF holds its time of making, so its words and their places are compared. */
function comparable({ result }: Outcome): unknown {
  if (typeof result === 'string' && PDF_IN_BASE64.test(result)) {
    const input = Buffer.from(result, 'base64');
    return execFileSync('pdftotext', ['-bbox', '-', '-'], { input, encoding: 'utf8', maxBuffer: Infinity }).match(
      /<word .*/g,
    );
  }
  return result;
}

(HERMES ? test : test.skip)(
  'the books, parsers, formatters, chart and papers give on Hermes what they give on Node',
  async () => {
    const { onHermes, onNode } = await buildWorkloads();
    const [hermes, node] = [await onHermes(), await onNode()];
    expect(node).not.toEqual([]);
    for (const [index, outcome] of node.entries()) {
      const expected = comparable(outcome);
      expect(expected).toHaveProperty('0');
      expect([outcome.name, comparable(hermes[index]!)]).toEqual([outcome.name, expected]);
    }
  },
  BUILD_TIMEOUT_MS,
);
