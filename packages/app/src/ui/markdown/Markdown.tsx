import type { MarkedToken, Token, Tokens } from '@tarazu/domain/markdown';
import type { ReactElement, ReactNode } from 'react';

import { memo } from 'react';
import { attempt } from 'es-toolkit';
import { ScrollView, View } from 'react-native';

import { readMarkdown } from '@tarazu/domain/markdown';
import { Divider, Row, Stack } from '../layout/Stack';
import { Text } from '../Text';
import { makeStyles, radius, space } from '../theme';
import { Inline } from './Inline';

/** Quotes and lists nested deeper than this would leave no width for words, so they show as typed. */
const MAX_DEPTH = 6;

function TableBlock({ header, rows }: Tokens.Table): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.tableScroll}>
      <View role="table" style={styles.table}>
        {[header, ...rows].map((cells, rowIndex) => (
          <View key={rowIndex} role="row" style={[styles.tableRow, rowIndex === 0 && styles.tableHead]}>
            {cells.map((cell, index) => (
              <View key={index} role={cell.header ? 'columnheader' : 'cell'} style={styles.cell}>
                <Text variant="caption" tone="strong" bold={cell.header} align={cell.align ?? undefined}>
                  <Inline tokens={cell.tokens} />
                </Text>
              </View>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

function Block({ token, depth }: { token: MarkedToken; depth: number }): ReactNode {
  const styles = useStyles();
  const asTyped = <Text style={styles.prose}>{token.raw.trim()}</Text>;
  if (depth > MAX_DEPTH) return asTyped;

  switch (token.type) {
    case 'space':
    case 'def':
      return null;
    case 'heading':
      return (
        <Text variant="heading" role="heading" aria-level={3} style={styles.heading}>
          <Inline tokens={token.tokens} />
        </Text>
      );
    case 'paragraph':
    case 'text':
      return (
        <Text selectable style={styles.prose}>
          <Inline tokens={token.tokens ?? [token]} />
        </Text>
      );
    case 'blockquote':
      return (
        <View style={styles.quote}>
          <Blocks tokens={token.tokens} depth={depth + 1} />
        </View>
      );
    case 'list':
      return (
        <Stack role="list" gap="xs">
          {token.items.map((item, index) => (
            <Row key={index} role="listitem" align="flex-start">
              <Text tone="muted" align="right" style={[styles.prose, styles.marker]}>
                {token.ordered ? `${Number(token.start) + index}.` : '•'}
              </Text>
              <Stack grow>
                <Blocks tokens={item.tokens} depth={depth + 1} />
              </Stack>
            </Row>
          ))}
        </Stack>
      );
    case 'table':
      return <TableBlock {...token} />;
    case 'code':
      return <Text style={styles.code}>{token.text}</Text>;
    case 'hr':
      return <Divider />;
    default:
      return asTyped;
  }
}

function Blocks({ tokens, depth }: { tokens: Token[]; depth: number }): ReactElement {
  return (
    <Stack gap={depth === 0 ? 'md' : 'xs'}>
      {tokens.map((token, index) => (
        <Block key={index} token={token as MarkedToken} depth={depth} />
      ))}
    </Stack>
  );
}

/**
 * Draws Markdown as native text. No HTML is ever made, so tags and script links show as typed.
 * It is not in `ui/index.ts`, which keeps the parser out of the browser's first load.
 */
export const Markdown = memo(function Markdown({ text }: { text: string }) {
  // The lexer overflows the stack on thousands of nested marks.
  const [, tokens] = attempt(() => readMarkdown(text));
  return tokens ? <Blocks tokens={tokens} depth={0} /> : <Text>{text}</Text>;
});

const useStyles = makeStyles(({ colors }) => ({
  prose: { fontSize: 16, lineHeight: 26 },
  heading: { marginTop: space.sm },
  quote: { paddingLeft: space.md, borderLeftWidth: 3, borderColor: colors.outline },
  marker: { minWidth: 18, flexShrink: 0 },
  code: { padding: space.md, borderRadius: radius.control, backgroundColor: colors.surface },
  tableScroll: { flexGrow: 1 },
  table: { flexGrow: 1 },
  tableRow: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.hairline },
  tableHead: { backgroundColor: colors.surface },
  cell: { width: 96, flexGrow: 1, padding: space.sm },
}));
