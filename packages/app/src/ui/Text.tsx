import type { ReactElement } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import type { Tone } from './theme';

import { Text as NativeText, StyleSheet } from 'react-native';

import { useTheme } from './theme';

// Lines are about half as tall again as the letters, since Devanagari has marks above and below them.
const variants = StyleSheet.create({
  display: { fontSize: 28, lineHeight: 40, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 30, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 26, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 23 },
  label: { fontSize: 14, lineHeight: 21, fontWeight: '500' },
  caption: { fontSize: 13, lineHeight: 20 },
  micro: { fontSize: 12, lineHeight: 18 },
});

const styles = StyleSheet.create({
  base: { fontVariant: ['tabular-nums'], flexShrink: 1 },
  bold: { fontWeight: '600' },
  grow: { flex: 1 },
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  /** Captions and micro text are muted unless told otherwise, and the rest strong. */
  tone?: Tone;
  bold?: boolean;
  align?: 'left' | 'center' | 'right';
  /** Takes the room that is left in a `Row`. */
  grow?: boolean;
}

export function Text({ variant = 'body', tone, bold, align, grow, style, ...rest }: TextProps): ReactElement {
  const color = useTheme().tones[tone ?? (variant === 'caption' || variant === 'micro' ? 'muted' : 'strong')];
  return (
    <NativeText
      {...rest}
      style={[
        styles.base,
        variants[variant],
        bold && styles.bold,
        grow && styles.grow,
        align && styles[align],
        { color },
        style,
      ]}
    />
  );
}
