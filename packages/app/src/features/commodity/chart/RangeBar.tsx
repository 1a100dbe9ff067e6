import type { ReactElement } from 'react';

import { useStore } from '@nanostores/react';
import { View } from 'react-native';
import * as v from 'valibot';

import { RANGES } from '@tarazu/domain/compare';
import { useT } from '#i18n';
import { userStore } from '#state';
import { makeStyles, radius, space, Text, tint, TOUCH_TARGET, Touchable } from '#ui';

/** One choice for every chart: whoever reads by the year does so for each commodity. */
export const $range = userStore('chartRange', { schema: v.picklist(RANGES), initial: 'month' });

/** Quieter than `Segmented`, so that it does not outweigh the price above it. */
export function RangeBar(): ReactElement {
  const t = useT();
  const styles = useStyles();
  const chosen = useStore($range);

  return (
    <View role="radiogroup" aria-label={t('commodity.ranges.label')} style={styles.bar}>
      {RANGES.map((range) => (
        <Touchable
          key={range}
          role="radio"
          aria-checked={range === chosen}
          feedback="dim"
          onPress={() => $range.set(range)}
          style={styles.target}
        >
          <Text
            variant="label"
            bold
            align="center"
            tone={range === chosen ? 'strong' : 'muted'}
            style={[styles.label, range === chosen && styles.chosen]}
          >
            {t(`commodity.ranges.${range}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    marginBottom: space.sm,
    paddingHorizontal: space.lg,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minWidth: TOUCH_TARGET,
    maxWidth: 88,
    minHeight: TOUCH_TARGET,
  },
  label: { padding: 3, borderWidth: 1, borderColor: 'transparent', borderRadius: radius.chip },
  chosen: { borderColor: colors.accent, backgroundColor: tint(colors.accent) },
}));
