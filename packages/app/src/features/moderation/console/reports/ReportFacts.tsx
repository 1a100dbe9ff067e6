import type { ReportDetail } from '@tarazu/domain/moderation';
import type { ReactElement } from 'react';

import { useCommodityName } from '#features/catalogue';
import { useFormat, useT } from '#i18n';
import { router } from '#state';
import { Badge, Divider, ListRow, Row, Section, Stack, Text, TradeStatusBadge } from '#ui';
import { ReportStatusBadge } from './ReportStatusBadge';

function PersonRow({
  role,
  person: { id, name },
}: {
  role: string;
  person: ReportDetail['reportedUser'];
}): ReactElement {
  const t = useT();
  return (
    <ListRow
      icon="user"
      title={name ?? t('common.deletedUser')}
      subtitle={role}
      onPress={name ? () => router.open('Account', { userId: id }) : undefined}
    />
  );
}

export function ReportFacts({ report }: { report: ReportDetail }): ReactElement {
  const t = useT();
  const format = useFormat();
  const commodityName = useCommodityName();
  const { trade, negotiations } = report;

  return (
    <>
      <Stack padded gap="sm">
        <Text variant="title">{t(`moderation.reasons.${report.reason}`)}</Text>
        {!!report.note && <Text selectable>{report.note}</Text>}
        <Row wrap>
          <ReportStatusBadge status={report.status} />
          {report.remedies.map((remedy) => (
            <Badge key={remedy} icon="check" label={t(`moderation.console.reports.remedies.${remedy}.done`)} />
          ))}
          <Text variant="caption">{format.moment(report.createdAt)}</Text>
        </Row>
      </Stack>
      <Divider />
      <PersonRow role={t('moderation.console.reports.about')} person={report.reportedUser} />
      {report.reporter ? (
        <PersonRow role={t('moderation.console.reports.reporter')} person={report.reporter} />
      ) : (
        <ListRow
          icon="eye-off"
          title={t('moderation.console.reports.withheld')}
          subtitle={t('moderation.console.reports.reporter')}
        />
      )}
      {trade && (
        <ListRow
          icon="store"
          title={`${t(`sides.${trade.side}`)} · ${commodityName(trade.commodityId)}`}
          subtitle={`${format.quantity(trade.quantity, trade.unit)} · ${format.price(trade.pricePerUnit, trade.unit)}`}
          value={<TradeStatusBadge trade={trade} />}
          onPress={() => router.open('TradeDetail', { tradeId: trade.id })}
        />
      )}
      {report.status === 'open' && negotiations.length > 0 && (
        <Section
          title={t('moderation.console.reports.negotiations')}
          hint={t('moderation.console.reports.negotiationsHint')}
        >
          {negotiations.map(({ id, commodityId, updatedAt }) => (
            <ListRow
              key={id}
              icon="message-square"
              title={commodityName(commodityId)}
              value={format.moment(updatedAt)}
              onPress={() => router.open('Negotiation', { negotiationId: id })}
            />
          ))}
        </Section>
      )}
    </>
  );
}
