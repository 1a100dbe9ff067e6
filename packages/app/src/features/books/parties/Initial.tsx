import type { ReactElement } from 'react';

import { View } from 'react-native';

import { makeStyles, Text } from '#ui';

const SIZE = 36;

/** A letter with its vowel signs and any letters joined to it: "श्री" for श्रीराम. Hermes has no `Intl.Segmenter`. */
const FIRST_SYLLABLE = /[\p{L}\p{N}](?:\u094d\p{L}|\p{M})*/u;

/** For people who find a party by sight. */
export function Initial({ name }: { name: string }): ReactElement {
  return (
    <View aria-hidden style={useStyles().disc}>
      <Text bold maxFontSizeMultiplier={1}>
        {FIRST_SYLLABLE.exec(name)?.[0].toUpperCase()}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  disc: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZE / 2,
    backgroundColor: colors.raised,
  },
}));
