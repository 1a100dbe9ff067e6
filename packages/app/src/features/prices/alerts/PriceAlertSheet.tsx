import type { PriceSelection } from '@tarazu/domain/prices';
import type { ReactElement } from 'react';

import { formatRupees } from '@tarazu/domain/format';
import { CROSSING_DIRECTIONS, priceAlertInputSchema } from '@tarazu/domain/prices';
import { perform } from '#api';
import { askToNotify } from '#features/alerts';
import { CommodityField, MandiField } from '#features/catalogue';
import { joinFacts, useFormat, useLanguage, useT } from '#i18n';
import { addPriceAlert, usePriceAlerts } from '#queries/priceAlerts';
import { usePriceSummary } from '#queries/prices';
import { ChoiceField, FormSheet, Icon, NumberField, Row, Stack, Text, toast, useForm } from '#ui';
import { follows, namesOf, varietyIn } from '../naming';
import { RemoveAlertButton } from './RemoveAlertButton';

interface PriceAlertSheetProps {
  /** Without one, the sheet asks for the commodity and mandi. */
  selection?: PriceSelection;
  onClose: () => void;
}

function ExistingAlerts({ selection }: { selection: PriceSelection }): ReactElement | null {
  const t = useT();
  const alerts = usePriceAlerts().data?.filter((alert) => follows(alert, selection));
  if (!alerts?.length) return null;
  return (
    <Stack gap="none">
      <Text variant="label">{t('prices.alerts.existing')}</Text>
      {alerts.map((alert) => (
        <Row key={alert.id}>
          <Icon name="bell" size={16} />
          <Text grow>{t(`prices.alerts.rule.${alert.direction}`, { price: formatRupees(alert.threshold) })}</Text>
          <RemoveAlertButton alert={alert} />
        </Row>
      ))}
    </Stack>
  );
}

export function PriceAlertSheet({ selection, onClose }: PriceAlertSheetProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  const form = useForm({
    schema: priceAlertInputSchema,
    defaultValues: { ...selection, direction: 'above' },
    async onSubmit(input) {
      const { reached } = await perform(addPriceAlert, priceAlertInputSchema.encode(input));
      toast.success(t(reached ? 'prices.alerts.addedButPast' : 'prices.alerts.added'));
      onClose();
      void askToNotify();
    },
  });
  const [commodityId, mandiId] = form.watch(['commodityId', 'mandiId']);
  const summary = usePriceSummary({ ...selection, commodityId, mandiId }).data;
  const names = summary && namesOf({ ...summary, ...varietyIn(summary, selection?.variety) }, t, language);
  const hasVarieties = !!mandiId && selection?.variety === undefined && (summary?.varieties.length ?? 0) > 1;
  const now = summary?.spot &&
    summary.level && { price: formatRupees(summary.level.price), day: format.recentDay(summary.spot.date) };
  const latest = now ? t('prices.alerts.now', now) : undefined;

  return (
    <FormSheet form={form} title={t('prices.alerts.one')} onClose={onClose} submitLabel={t('prices.alerts.add')}>
      {selection ? (
        names && <Text bold>{joinFacts(names.commodity, names.variety, names.mandi)}</Text>
      ) : (
        <Row align="flex-start">
          <CommodityField grow form={form} name="commodityId" />
          <MandiField
            grow
            optional
            form={form}
            name="mandiId"
            commodityId={commodityId}
            placeholder={t('prices.allIndia')}
          />
        </Row>
      )}
      <ChoiceField
        form={form}
        name="direction"
        label={t(mandiId ? 'prices.alerts.whenModal' : 'prices.alerts.whenLevel')}
        options={CROSSING_DIRECTIONS.map((value) => ({ value, label: t(`prices.alerts.direction.${value}`) }))}
      />
      <NumberField
        form={form}
        name="threshold"
        label={t('prices.alerts.threshold')}
        prefix="₹"
        suffix={t(`perUnit.${summary?.unit ?? 'quintal'}`)}
        hint={hasVarieties ? t('prices.alerts.eachVariety') : latest}
        onSubmitEditing={form.submit}
      />
      {selection && <ExistingAlerts selection={selection} />}
    </FormSheet>
  );
}
