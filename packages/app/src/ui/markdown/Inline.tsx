import type { MarkedToken, Token } from '@tarazu/domain/markdown';
import type { ReactNode } from 'react';

import { noop } from 'es-toolkit';
import { Linking, Text } from 'react-native';

import { decodeEntities, OPENABLE_LINK } from '@tarazu/domain/markdown';
import { makeStyles } from '../theme';

function Span({ token }: { token: MarkedToken }): ReactNode {
  const styles = useStyles();
  switch (token.type) {
    case 'strong':
    case 'em':
    case 'del':
      return (
        <Text style={styles[token.type]}>
          <Inline tokens={token.tokens} />
        </Text>
      );
    case 'codespan':
      return <Text style={styles.code}>{token.text}</Text>;
    // A picture is offered as a link, so that reading a post never calls on another site.
    case 'image':
    case 'link':
      if (!OPENABLE_LINK.test(token.href)) return token.raw;
      return (
        <Text role="link" onPress={() => Linking.openURL(decodeEntities(token.href)).catch(noop)} style={styles.link}>
          {token.text ? <Inline tokens={token.tokens} /> : token.href}
        </Text>
      );
    case 'br':
      return '\n';
    case 'escape':
      return token.text;
    case 'text':
      return decodeEntities(token.text);
    default:
      return token.raw;
  }
}

/** Goes inside a `Text`, from which it takes its size and colour. */
export function Inline({ tokens }: { tokens: Token[] }): ReactNode {
  return tokens.map((token, index) => <Span key={index} token={token as MarkedToken} />);
}

const useStyles = makeStyles(({ colors, tones }) => ({
  strong: { fontWeight: '700' },
  em: { fontStyle: 'italic' },
  del: { textDecorationLine: 'line-through' },
  code: { backgroundColor: colors.raised },
  link: { color: tones.accent, textDecorationLine: 'underline' },
}));
