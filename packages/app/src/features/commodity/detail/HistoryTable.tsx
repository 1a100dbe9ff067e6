import type { Rupees } from '@tarazu/domain/money';
import type { HistoryRow, PriceSelection, PriceSubject } from '@tarazu/domain/prices';
import type { ReactElement, ReactNode } from 'react';
import type { Column } from '#ui';

import { memo } from 'react';
import { compact } from 'es-toolkit';
import { StyleSheet } from 'react-native';

import { formatRupees, NO_VALUE } from '@tarazu/domain/format';
import { isFiller, isPlainVariety, isTwinAmong } from '@tarazu/domain/prices';
import { nameKey } from '@tarazu/domain/search';
import { namesOf } from '#features/prices';
import { joinFacts, useWords } from '#i18n';
import { PriceChange, space, Stack, Table, Text, useIsWide } from '#ui';

const PORTAL_GRADES = [
  'faq',
  'nonfaq',
  'local',
  'small',
  'medium',
  'large',
  'gradea',
  'gradeb',
  'gradec',
  'graderange1',
  'graderange2',
  'graderange3',
] as const;

/** A price point, or one grade's quote under it. */
type Line = HistoryRow & { grade?: string };

function withGrades(row: HistoryRow): Line[] {
  return row.grades.length > 1 ? [row, ...row.grades.map((quote) => ({ ...row, ...quote }))] : [row];
}

function Price({
  line,
  rupees,
  bold,
  children,
}: {
  line: Line;
  rupees: Rupees | null;
  bold?: boolean;
  children?: ReactNode;
}): ReactElement {
  const isPoint = line.grade === undefined;
  return (
    <Stack gap="none" align="flex-end">
      <Text variant="caption" tone={isPoint ? 'strong' : 'muted'} bold={isPoint && bold}>
        {rupees === null ? NO_VALUE : formatRupees(rupees)}
      </Text>
      {isPoint && children}
    </Stack>
  );
}

export const HistoryTable = memo(function HistoryTable({
  rows,
  selection,
  subject,
}: {
  rows: HistoryRow[];
  selection: PriceSelection;
  subject: PriceSubject;
}) {
  const { t, format, language } = useWords();
  const isWide = useIsWide();
  const isAllIndia = !selection.mandiId;

  const arrivals = ({ arrivalsTonnes }: Line): string | null =>
    arrivalsTonnes === null ? null : format.quantity(arrivalsTonnes, 'tonne');

  function gradeName(grade: string): string {
    const known = PORTAL_GRADES.find((key) => key === nameKey(grade));
    return known ? t(`commodity.history.grades.${known}`) : grade || t('commodity.history.noGrade');
  }

  function varietyOf(line: Line): string | null {
    const plainOthers = rows.filter(
      (row) => row.date === line.date && row.variety !== line.variety && isPlainVariety(row, subject.commodity),
    );
    return namesOf({ ...subject, ...line, hasPlainTwin: isTwinAmong(line, plainOthers) }, t, language).variety;
  }

  function renderName(line: Line): ReactElement {
    if (line.grade !== undefined)
      return (
        <Text variant="micro" style={styles.grade}>
          {gradeName(line.grade)}
        </Text>
      );
    const grade = line.grades[0]?.grade ?? '';
    const note = joinFacts(
      isAllIndia && t('commodity.mandiCount', { count: line.mandiCount }),
      selection.variety === undefined && varietyOf(line),
      line.grades.length === 1 && !isFiller(grade) && gradeName(grade),
      !isAllIndia && !isWide && arrivals(line),
    );
    return (
      <Stack grow gap="none">
        <Text variant="caption" tone="strong">
          {format.recentDay(line.date)}
        </Text>
        {!!note && <Text variant="micro">{note}</Text>}
      </Stack>
    );
  }

  const figures = compact<Omit<Column<Line>, 'align'> | false>([
    { title: t('commodity.min'), render: (line) => <Price line={line} rupees={line.minPrice} /> },
    { title: t('commodity.max'), render: (line) => <Price line={line} rupees={line.maxPrice} /> },
    {
      title: t(isAllIndia ? 'commodity.spot' : 'commodity.modal'),
      render: (line) => (
        <Price line={line} rupees={line.modalPrice} bold>
          {!isAllIndia && <PriceChange variant="micro" rupees={line.change} />}
        </Price>
      ),
    },
    isWide &&
      isAllIndia && { title: t('commodity.level'), render: (line) => <Price line={line} rupees={line.level} /> },
    isWide && {
      title: t('commodity.arrivals'),
      render: (line) => <Text variant="caption">{arrivals(line) ?? NO_VALUE}</Text>,
    },
  ]);

  return (
    <Table<Line>
      alwaysTable
      label={t('commodity.history.title')}
      columns={[
        { title: t('common.date'), render: renderName, flex: 1.4 },
        ...figures.map((column) => ({ ...column, align: 'right' as const })),
      ]}
      items={rows.flatMap(withGrades)}
      keyOf={({ date, variety, grade }) => JSON.stringify([date, variety, grade])}
    />
  );
});

const styles = StyleSheet.create({ grade: { paddingLeft: space.md } });
