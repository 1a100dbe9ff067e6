import type { Token } from 'marked';

import { Lexer, Tokenizer } from 'marked';

export type { MarkedToken, Token, Tokens } from 'marked';
export { decodeHTMLStrict as decodeEntities } from 'entities/decode';

export const OPENABLE_LINK = /^(https?:\/\/|mailto:|tel:)/i;

class MarketTokenizer extends Tokenizer {
  /** In market talk one tilde means "about", as in ~5,000 bags. Only two strike text out. */
  override del(...found: Parameters<Tokenizer['del']>): ReturnType<Tokenizer['del']> {
    return found[0].startsWith('~~') ? super.del(...found) : undefined;
  }
}

export function readMarkdown(text: string): Token[] {
  return Lexer.lex(text, { gfm: true, breaks: true, tokenizer: new MarketTokenizer() });
}
