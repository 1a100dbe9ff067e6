import type { ReactElement, ReactNode } from 'react';

import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { useT } from '#i18n';
import { IconButton } from '../controls/IconButton';
import { Text } from '../Text';
import { space } from '../theme';
import { ScreenPlaceContext } from './ScreenPlace';

export interface TitleBarProps {
  /** Replaces the title declared in the feature's `screens.ts`. */
  title?: string;
  subtitle?: string;
  /** A `SearchBox` beside a short title, where a line of its own would cost a row of the list. */
  search?: ReactNode;
  /** Icon buttons at the end of the title bar. Three fit on the smallest phone. */
  actions?: ReactNode;
  /** Replaces going back to the previous screen, for a screen with steps of its own. */
  onBack?: () => void;
}

export function TitleBar({ title, subtitle, search, actions, onBack }: TitleBarProps): ReactElement {
  const t = useT();
  const place = useContext(ScreenPlaceContext);
  const goBack = onBack ?? place.goBack;
  const shownTitle = title ?? place.title;
  return (
    <View style={styles.bar}>
      {goBack && <IconButton icon="arrow-left" label={t('common.back')} onPress={goBack} />}
      <View style={[styles.titles, !search && styles.fill, !goBack && styles.titlesAtEdge]}>
        {!!shownTitle && (
          <Text variant={goBack ? 'heading' : 'title'} role="heading" aria-level={1} numberOfLines={subtitle ? 1 : 2}>
            {shownTitle}
          </Text>
        )}
        {!!subtitle && (
          <Text variant="micro" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {!!search && <View style={[styles.fill, styles.search]}>{search}</View>}
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: space.xs },
  fill: { flex: 1 },
  search: { paddingLeft: space.sm },
  titles: { paddingHorizontal: space.xs, paddingVertical: space.sm },
  titlesAtEdge: { paddingLeft: space.md },
});
