import type { ReactElement, ReactNode } from 'react';
import type { IconName } from '../Icon';
import type { Tone } from '../theme';

import { View } from 'react-native';

import { NO_VALUE } from '@tarazu/domain/format';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { makeStyles, space } from '../theme';
import { TextOrNode } from './TextOrNode';

interface ListRowProps {
  title: ReactNode;
  subtitle?: ReactNode;
  icon?: IconName;
  /** A picture in the icon's place. */
  leading?: ReactNode;
  /** Colours the title and icon, such as `down` for a row that deletes. */
  tone?: Tone;
  /** Words, a figure or a badge at the end, inside the tapped area. */
  value?: ReactNode;
  /** A control of its own at the end, outside the tapped area. */
  action?: ReactNode;
  onPress?: () => unknown;
  /** Shown by default on a row that can be tapped and has no action. */
  chevron?: boolean;
  disabled?: boolean;
  testID?: string;
}

/** Runs from edge to edge, with a rule below. */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  tone,
  value,
  action,
  onPress,
  chevron = !!onPress && !action,
  disabled,
  testID,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const bodyStyle = [styles.body, (!!action || chevron) && styles.bodyBeforeIcon];
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} tone={tone} />}
      <View style={styles.titles}>
        <TextOrNode tone={tone}>{title}</TextOrNode>
        {!!subtitle && <TextOrNode variant="caption">{subtitle}</TextOrNode>}
      </View>
      {value != null && (
        <View style={styles.value}>
          <TextOrNode tone="muted" align="right">
            {value}
          </TextOrNode>
        </View>
      )}
      {chevron && <Icon name="chevron-right" size={18} />}
    </>
  );
  return (
    <View testID={testID} style={styles.row}>
      {onPress ? (
        <Touchable onPress={onPress} disabled={disabled} style={bodyStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={bodyStyle}>{content}</View>
      )}
      {!!action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

interface KeyValueRowProps {
  label: string;
  /** A missing value shows as a dash. */
  value: ReactNode;
  tone?: Tone;
  bold?: boolean;
  /** Drops the margin and rule, for use inside a card, a sheet or a padded screen. */
  bare?: boolean;
  testID?: string;
}

export function KeyValueRow({ label, value, tone, bold, bare, testID }: KeyValueRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View testID={testID} style={[styles.pair, !bare && styles.ruledPair]}>
      <Text tone="muted" style={styles.key}>
        {label}
      </Text>
      <View style={styles.pairValue}>
        <TextOrNode tone={tone} bold={bold} align="right" style={styles.withinCell}>
          {value ?? NO_VALUE}
        </TextOrNode>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1, borderColor: colors.hairline },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  bodyBeforeIcon: { paddingRight: space.md },
  titles: { flex: 1 },
  value: { maxWidth: '50%', alignItems: 'flex-end' },
  action: { flexDirection: 'row', alignItems: 'center', paddingRight: space.sm, paddingVertical: space.xs },
  pair: { flexDirection: 'row', gap: space.lg },
  ruledPair: { paddingHorizontal: space.lg, paddingVertical: 10, borderBottomWidth: 1, borderColor: colors.hairline },
  key: { maxWidth: '55%' },
  pairValue: { flex: 1, alignItems: 'flex-end' },
  withinCell: { maxWidth: '100%' },
}));
