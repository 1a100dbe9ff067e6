/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { MarkedToken, Token, Tokens } from '@tarazu/domain/markdown';
import type { ComponentChildren } from 'preact';

import { decodeEntities, OPENABLE_LINK, readMarkdown } from '@tarazu/domain/markdown';

const MAX_DEPTH = 12;

function drawTable({ header, rows }: Tokens.Table, inner: (tokens: Token[]) => ComponentChildren): ComponentChildren {
  const aligned = ({ align }: Tokens.TableCell): string | undefined => (align ? `text-align:${align}` : undefined);
  return (
    <div class="scroll" tabindex={0}>
      <table>
        <tr>
          {header.map((cell) => (
            <th style={aligned(cell)}>{inner(cell.tokens)}</th>
          ))}
        </tr>
        {rows.map((cells) => (
          <tr>
            {cells.map((cell) => (
              <td style={aligned(cell)}>{inner(cell.tokens)}</td>
            ))}
          </tr>
        ))}
      </table>
    </div>
  );
}

/** Whatever is not named here, HTML above all, is shown as it was typed. */
function drawToken(token: MarkedToken, depth: number): ComponentChildren {
  if (depth > MAX_DEPTH) return token.raw;
  const inner = (tokens: Token[]): ComponentChildren => tokens.map((one) => drawToken(one as MarkedToken, depth + 1));

  switch (token.type) {
    case 'space':
    case 'def':
      return null;
    case 'heading':
      return <h2>{inner(token.tokens)}</h2>;
    case 'paragraph':
      return <p>{inner(token.tokens)}</p>;
    case 'blockquote':
    case 'strong':
    case 'em':
    case 'del':
      return <token.type>{inner(token.tokens)}</token.type>;
    case 'hr':
    case 'br':
      return <token.type />;
    case 'list':
      return token.ordered ? <ol start={Number(token.start)}>{inner(token.items)}</ol> : <ul>{inner(token.items)}</ul>;
    case 'list_item':
      return <li>{inner(token.tokens)}</li>;
    case 'table':
      return drawTable(token, inner);
    case 'code':
      return <pre>{token.text}</pre>;
    case 'codespan':
      return <code>{token.text}</code>;
    // A picture is offered as a link, so that reading a post never calls on another site.
    case 'image':
    case 'link':
      if (!OPENABLE_LINK.test(token.href)) return token.raw;
      return (
        <a href={decodeEntities(token.href)} rel="nofollow">
          {token.text ? inner(token.tokens) : token.href}
        </a>
      );
    case 'escape':
      return token.text;
    case 'text':
      return token.tokens ? inner(token.tokens) : decodeEntities(token.text);
    default:
      return token.raw;
  }
}

export function drawMarkdown(text: string): ComponentChildren {
  return readMarkdown(text).map((token) => drawToken(token as MarkedToken, 0));
}
