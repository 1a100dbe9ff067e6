import type { ReactElement } from 'react';
import type { TabName } from '#state/router';
import type { IconName } from '#ui';

import { useStore } from '@nanostores/react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useT } from '#i18n';
import { $tabBadges, router, TABS } from '#state/router';
import { CountBadge, Icon, Logo, makeStyles, radius, Row, space, Text, tint, TOUCH_TARGET, Touchable } from '#ui';

const TAB_ICONS: Record<TabName, IconName> = {
  Prices: 'chart-line',
  Market: 'store',
  Books: 'book-open',
  News: 'newspaper',
  Profile: 'user',
};

export function BottomBar({ current }: { current: string | undefined }): ReactElement {
  const styles = useStyles();
  const t = useT();
  const badges = useStore($tabBadges);
  const { bottom, left, right } = useSafeAreaInsets();
  return (
    <View
      role="tablist"
      aria-label={t('tabs.all')}
      style={[styles.bar, { paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}
    >
      {TABS.map((tab) => (
        <Touchable
          key={tab}
          role="tab"
          aria-selected={tab === current}
          onPress={() => router.open(tab)}
          style={styles.barTab}
        >
          {tab === current && <View style={styles.marker} />}
          <Icon name={TAB_ICONS[tab]} size={22} tone={tab === current ? 'accent' : 'muted'} />
          <Text
            variant="micro"
            bold={tab === current}
            tone={tab === current ? 'accent' : 'muted'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {t(`tabs.${tab}`)}
          </Text>
          <CountBadge count={badges[tab] ?? 0} style={styles.barBadge} />
        </Touchable>
      ))}
    </View>
  );
}

export function SideRail({ current }: { current: string | undefined }): ReactElement {
  const styles = useStyles();
  const t = useT();
  const badges = useStore($tabBadges);
  const { top, left } = useSafeAreaInsets();
  return (
    <View role="navigation" style={[styles.rail, { paddingTop: top, paddingLeft: left }]}>
      <Row gap="md" style={styles.brand}>
        <Logo size={28} />
        <Text variant="heading">{t('app.name')}</Text>
      </Row>
      <View role="tablist" aria-label={t('tabs.all')} style={styles.railTabs}>
        {TABS.map((tab) => (
          <Touchable
            key={tab}
            role="tab"
            aria-selected={tab === current}
            onPress={() => router.open(tab)}
            feedback={tab === current ? 'dim' : 'wash'}
            style={[styles.railTab, tab === current && styles.currentRailTab]}
          >
            <Icon name={TAB_ICONS[tab]} tone={tab === current ? 'accent' : 'muted'} />
            <Text grow bold={tab === current} tone={tab === current ? 'strong' : 'muted'}>
              {t(`tabs.${tab}`)}
            </Text>
            <CountBadge count={badges[tab] ?? 0} />
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.hairline, backgroundColor: colors.background },
  barTab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 9, paddingBottom: 5 },
  marker: { position: 'absolute', top: -1, width: 32, height: 2, backgroundColor: colors.accent },
  barBadge: { position: 'absolute', top: 3, left: '50%', marginLeft: 6 },
  rail: { borderRightWidth: 1, borderColor: colors.hairline, backgroundColor: colors.surface },
  brand: { minHeight: 52, paddingHorizontal: space.lg },
  railTabs: { width: 200, gap: 2, padding: space.sm },
  railTab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  currentRailTab: { backgroundColor: tint(colors.accent) },
}));
