import type { ImportReport, ListedOutcome } from '@tarazu/domain/imports';
import type { ReactElement } from 'react';
import type { Tone } from '#ui';

import { View } from 'react-native';

import { formatNumber } from '@tarazu/domain/format';
import { LISTED_OUTCOMES } from '@tarazu/domain/imports';
import { useT } from '#i18n';
import { makeStyles, space, Text, Touchable } from '#ui';

const TONES: Record<ListedOutcome, Tone> = {
  added: 'up',
  replaced: 'strong',
  typed: 'warning',
  repeated: 'strong',
  held: 'warning',
  rejected: 'down',
};

interface OutcomeTabsProps {
  report: ImportReport;
  value: ListedOutcome;
  onChange: (outcome: ListedOutcome) => void;
}

/** The counts, each of which opens its rows. */
export function OutcomeTabs({ report, value, onChange }: OutcomeTabsProps): ReactElement {
  const t = useT();
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={t('imports.counts.rows')} style={styles.tabs}>
      {LISTED_OUTCOMES.filter((outcome) => outcome !== 'typed' || report.typed > 0).map((outcome) => (
        <Touchable
          key={outcome}
          role="tab"
          aria-selected={outcome === value}
          style={[styles.tab, outcome === value && styles.chosen]}
          onPress={() => onChange(outcome)}
        >
          <Text variant="heading" tone={report[outcome] > 0 ? TONES[outcome] : 'muted'}>
            {formatNumber(report[outcome])}
          </Text>
          <Text variant="micro" align="center" tone={outcome === value ? 'strong' : 'muted'}>
            {t(`imports.counts.${outcome}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', borderBottomWidth: 1, borderColor: colors.hairline },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.accent },
}));
