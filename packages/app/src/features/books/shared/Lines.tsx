import type { Day } from '@tarazu/domain/days';
import type { Paise } from '@tarazu/domain/money';
import type { ReactElement, ReactNode } from 'react';
import type { Tone } from '#ui';
import type { Fact } from './facts';

import { View } from 'react-native';

import { balanceTotals } from '@tarazu/domain/books';
import { daysBetween } from '@tarazu/domain/days';
import { useT, useWords } from '#i18n';
import { today } from '#state';
import { Badge, KeyValueRow, makeStyles, Row, space, Stat, Text, TOUCH_TARGET, Touchable } from '#ui';
import { formatPaise, STANDING_TONES } from './words';

interface BookLineProps {
  /** A picture before the words. */
  leading?: ReactNode;
  title: string | undefined;
  /** Quieter words after the title. */
  aside?: string;
  detail?: string;
  amount: string;
  amountTone?: Tone;
  /** Under the amount. */
  footnote?: string;
  badge?: ReactNode;
  pending?: boolean;
  voided?: boolean;
  onPress?: () => void;
}

export function PendingBadge(): ReactElement {
  return <Badge hue="warning" icon="cloud-upload" label={useT()('books.status.pending')} />;
}

export function DueBadge({ dueDate }: { dueDate: Day }): ReactElement {
  const { t, format } = useWords();
  const count = daysBetween(dueDate, today());
  if (count > 0) return <Badge hue="down" label={t('books.overdue.days', { count })} />;
  return <Badge label={t('books.entries.dueOn', { date: format.recentDay(dueDate) })} />;
}

/** A line of any of the books: words on the left, and a figure that is never cut or wrapped on the right. */
export function BookLine({
  leading,
  title,
  aside,
  detail,
  amount,
  amountTone,
  footnote,
  badge,
  pending,
  voided,
  onPress,
}: BookLineProps): ReactElement {
  const styles = useStyles();
  const t = useT();
  const content = (
    <>
      {!!leading && <View style={styles.leading}>{leading}</View>}
      <View style={styles.words}>
        <Text numberOfLines={2} tone={voided ? 'muted' : undefined}>
          {title}
          {!!aside && <Text variant="caption">{`  ${aside}`}</Text>}
        </Text>
        <View style={styles.details}>
          {!!detail && (
            <Text variant="caption" numberOfLines={2} style={styles.detail}>
              {detail}
            </Text>
          )}
          {pending && <PendingBadge />}
          {voided ? <Badge label={t('books.status.voided')} /> : badge}
        </View>
      </View>
      <View style={styles.figures}>
        <Text bold tone={voided ? 'muted' : amountTone} style={voided && styles.struck}>
          {amount}
        </Text>
        {!!footnote && !voided && <Text variant="micro">{footnote}</Text>}
      </View>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.line}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.line}>{content}</View>
  );
}

/** Heads a run of lines, such as one day's. */
export function LinesHeading({ title, total }: { title: string; total?: string }): ReactElement {
  return (
    <Row style={useStyles().heading}>
      <Text variant="caption" bold grow>
        {title}
      </Text>
      {!!total && <Text variant="caption">{total}</Text>}
    </Row>
  );
}

/** Search and filters, above a list's lines. */
export function ListTools({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row wrap style={useStyles().tools}>
      {children}
    </Row>
  );
}

const LONGEST_LARGE_FIGURE = '₹99,99,999.9'.length;

/** Two sums side by side, at the head of a list. */
export function TotalsBar({ totals }: { totals: { label: string; paise: Paise; tone: Tone }[] }): ReactElement {
  const styles = useStyles();
  const size = totals.some(({ paise }) => formatPaise(paise).length > LONGEST_LARGE_FIGURE) ? 'small' : 'regular';
  return (
    <View style={styles.totals}>
      {totals.map(({ label, paise, tone }, index) => (
        <View key={label} style={[styles.total, index > 0 && styles.laterTotal]}>
          <Stat label={label} value={formatPaise(paise)} tone={paise === 0 ? 'muted' : tone} size={size} />
        </View>
      ))}
    </View>
  );
}

export function BalanceTotals({ balances }: { balances: Paise[] }): ReactElement {
  const t = useT();
  const sums = balanceTotals(balances);
  const totals = (['toGet', 'toGive'] as const).map((way) => ({
    label: t(`books.balance.${way}`),
    paise: sums[way],
    tone: STANDING_TONES[way],
  }));
  return <TotalsBar totals={totals} />;
}

export function FactRows({ facts, bare }: { facts: Fact[]; bare?: boolean }): ReactElement {
  return (
    <View>
      {facts.map(([label, value], index) => (
        <KeyValueRow key={index} label={label} value={value} bare={bare} />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  line: {
    flexDirection: 'row',
    gap: space.md,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  leading: { paddingTop: space.xs },
  words: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  detail: { flexShrink: 1 },
  figures: { alignItems: 'flex-end' },
  struck: { textDecorationLine: 'line-through' },
  heading: { paddingHorizontal: space.lg, paddingVertical: space.xs, backgroundColor: colors.surface },
  tools: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  totals: { flexDirection: 'row', flexWrap: 'wrap', borderBottomWidth: 1, borderBottomColor: colors.hairline },
  // Sums too long for half the screen go one under the other.
  total: { flexGrow: 1, minWidth: '50%', paddingLeft: space.lg, paddingRight: space.xs, paddingVertical: space.sm },
  laterTotal: { borderLeftWidth: 1, borderLeftColor: colors.hairline },
}));
