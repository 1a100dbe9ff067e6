import type { UseQueryResult } from '@tanstack/react-query';
import type { RateCard } from '@tarazu/domain/pages';
import type { ReactElement } from 'react';

import { Image, StyleSheet, View } from 'react-native';

import { useT } from '#i18n';
import { makeStyles, Notice, radius } from '#ui';

export function RatePicture({ card }: { card: UseQueryResult<RateCard> }): ReactElement {
  const t = useT();
  const styles = useStyles();
  if (!card.data && (card.isError || card.isPaused)) return <Notice message={t('sharing.rates.noPicture')} />;
  // The message under it says the same in words.
  return (
    <View aria-hidden style={styles.frame}>
      {card.data && (
        <Image
          resizeMode="contain"
          source={{ uri: `data:image/png;base64,${card.data.picture}` }}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { height: 172, borderRadius: radius.control, backgroundColor: colors.raised, overflow: 'hidden' },
}));
