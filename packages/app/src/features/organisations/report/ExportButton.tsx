import type { CsvCell } from '@tarazu/domain/csv';
import type { TurnoverQuery, TurnoverRow } from '@tarazu/domain/organisations';
import type { ReactElement } from 'react';

import { CSV_MIME_TYPE, toCsv } from '@tarazu/domain/csv';
import { useCommodityName } from '#features/catalogue';
import { useT } from '#i18n';
import { shareFile } from '#platform/share';
import { useOrganisation } from '#queries/organisations';
import { Button, IconButton, useIsWide, useShareFile } from '#ui';
import { useSubjectName } from './useSubjectName';

export function ExportButton({
  asked: { from, to, by, memberId },
  rows,
}: {
  asked: TurnoverQuery;
  rows: TurnoverRow[];
}): ReactElement {
  const t = useT();
  const subjectName = useSubjectName();
  const commodityName = useCommodityName();
  const member = useOrganisation().data?.members.find(({ id }) => id === memberId);
  const filteredMember = memberId ? (member?.name ?? t('organisations.formerMember')) : t('common.all');

  const columns: [heading: string, cell: (row: TurnoverRow) => CsvCell][] = [
    [t('organisations.report.from'), () => from],
    [t('organisations.report.to'), () => to],
    [t('organisations.commodity'), ({ commodityId }) => (commodityId ? commodityName(commodityId) : t('common.all'))],
    [t('organisations.member'), (row) => (row.memberId ? subjectName(row) : filteredMember)],
    [t('organisations.side'), (row) => t(`sides.${row.side}`)],
    [t('organisations.report.deals'), (row) => row.deals],
    [t('organisations.report.unit'), (row) => t(`units.${row.unit}`)],
    [t('organisations.report.agreed'), (row) => row.agreedQuantity],
    [t('organisations.report.delivered'), (row) => row.deliveredQuantity],
    [`${t('organisations.report.value')} (₹)`, (row) => row.value],
    [`${t('organisations.report.averagePrice')} (₹)`, (row) => row.averagePrice],
    [`${t('organisations.report.mandiLevel')} (₹)`, (row) => row.mandiLevel],
    [`${t('organisations.report.againstLevel')} (%)`, (row) => row.percentFromLevel],
    [t('organisations.report.comparedDeals'), (row) => row.comparedDeals],
  ];
  const share = useShareFile(() =>
    shareFile({
      name: `tarazu-deals-by-${by}-${from}-to-${to}.csv`,
      mimeType: CSV_MIME_TYPE,
      text: toCsv([columns.map(([heading]) => heading), ...rows.map((row) => columns.map(([, cell]) => cell(row)))]),
    }),
  );
  const button = { icon: 'download', label: t('organisations.report.export'), onPress: share.mutate } as const;
  return useIsWide() ? <Button {...button} variant="plain" compact /> : <IconButton {...button} tone="accent" />;
}
