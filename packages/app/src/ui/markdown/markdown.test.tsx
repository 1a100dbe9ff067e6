import { render, screen } from '@testing-library/react';
import { expect, test } from 'vitest';

import { Markdown } from '.';

test('headings, lists, tables and links become their own roles', () => {
  render(
    <Markdown
      text={
        '## Arrivals\n\n3. **Tur** & urad\n4. [Notice](https://example.com)\n\n| Mandi | ₹ |\n|-|-:|\n| Indore | 5,600 |'
      }
    />,
  );
  expect(screen.getByRole('heading').textContent).toBe('Arrivals');
  expect(screen.getAllByRole('listitem').map((item) => item.textContent)).toEqual(['3.Tur & urad', '4.Notice']);
  expect(screen.getAllByRole('cell').map((cell) => cell.textContent)).toEqual(['Indore', '5,600']);
  expect(screen.getByRole('link').textContent).toBe('Notice');
});

test.each([
  '<script>alert(1)</script>',
  'See <img src=x onerror=alert(1)> here',
  '[Tap](javascript:alert(1))',
  '[Tap](JaVaScRiPt:alert(1))',
  '![Tap](data:text/html,x)',
  '<javascript:alert(1)>',
])('%s stays text', (text) => {
  const { container } = render(<Markdown text={text} />);
  expect(container.textContent).toBe(text);
  expect(container.querySelector('script, img, a, [role=link]')).toBeNull();
});

test.each([50, 10_000])('%d nested quotes still show their words', (depth) => {
  expect(render(<Markdown text={`${'>'.repeat(depth)} chana`} />).container.textContent).toContain('chana');
});

test.each([
  ['Between ₹5,000~5,200 and ₹6,000~6,100', 'Between ₹5,000~5,200 and ₹6,000~6,100'],
  ['~~₹5,000~~ ₹5,100', '₹5,000 ₹5,100'],
  ['&#8377;5,600 &ndash; 12&deg; &amp;amp; M&M', '₹5,600 – 12° &amp; M&M'],
])('%s reads as %s', (text, shown) => {
  expect(render(<Markdown text={text} />).container.textContent).toBe(shown);
});
