import type { MarkedToken, Token } from '@tarazu/domain/markdown';

import { decodeEntities, readMarkdown } from '@tarazu/domain/markdown';

const SUMMARY_LENGTH = 180;

// Only the opening is parsed, so no body can be slow to summarise.
const OPENING_LENGTH = 1000;

function wordsOf(tokens: Token[] = []): string {
  return (tokens as MarkedToken[])
    .map((token) => {
      if (token.type === 'list') return token.items.map((item) => `${wordsOf(item.tokens)} `).join('· ');
      if (['heading', 'table', 'hr', 'def', 'br', 'space'].includes(token.type)) return ' ';
      if (token.type === 'paragraph') return `${wordsOf(token.tokens)} `;
      if ('tokens' in token && token.tokens) return wordsOf(token.tokens);
      return 'text' in token ? decodeEntities(token.text) : '';
    })
    .join('');
}

/** Cuts between whole characters, since PostgreSQL cannot store half of one. */
function cut(text: string, length: number): string {
  return Array.from(text).slice(0, length).join('');
}

/** A Markdown body's opening words as plain text. */
export function summarise(body: string): string {
  const words = wordsOf(readMarkdown(cut(body, OPENING_LENGTH)))
    .replace(/\s+/g, ' ')
    .trim();
  const opening = cut(words, SUMMARY_LENGTH);
  return opening === words ? words : `${opening.replace(/ \S*$/, '')}…`;
}
