import type { Outlook } from '@tarazu/domain/outlooks';
import type { PriceSelection } from '@tarazu/domain/prices';
import type { ReactElement } from 'react';

import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { hasHorizonPassed } from '@tarazu/domain/content';
import { formatNumber, formatRupees } from '@tarazu/domain/format';
import { wholeRupees } from '@tarazu/domain/money';
import { OUTLOOK_MIN_REPORTS } from '@tarazu/domain/outlooks';
import { isStaff } from '#features';
import { useFormat, useT } from '#i18n';
import { useOutlooks } from '#queries/content';
import { useUser } from '#state';
import { Badge, Card, Divider, QueryView, Row, Section, Segmented, Skeleton, Stack, Stat, Text, useTheme } from '#ui';
import { DirectionLabel } from '../forecasts/DirectionLabel';
import { formatRange } from '../forecasts/formatRange';

/** What users really saw counts for more than a trial on the past, so it takes over once there is any. */
function Faring({ outlook: { record, trial }, isLevel }: { outlook: Outlook; isLevel: boolean }): ReactElement {
  const t = useT();
  const score = record ?? trial;
  if (!score) return <Text variant="caption">{t('content.outlook.unscored')}</Text>;
  const { forecasts, inRange, averageMiss, lastPriceMiss } = score;
  const counts = {
    hits: formatNumber(inRange),
    total: formatNumber(forecasts),
    percent: Math.round((100 * inRange) / forecasts),
  };
  const misses = { miss: formatRupees(wholeRupees(averageMiss)), baseline: formatRupees(wholeRupees(lastPriceMiss)) };
  return (
    <Stack gap="none">
      <Text variant="label" bold>
        {t(record ? 'content.outlook.record' : 'content.outlook.trial')}
      </Text>
      <Text variant="caption">
        {t('content.outlook.inRange', counts)}{' '}
        {t(misses.miss === misses.baseline ? 'content.outlook.miss' : 'content.outlook.missAgainst', misses)}{' '}
        {t(isLevel ? 'content.outlook.ofLevel' : 'content.outlook.ofMandis')}
      </Text>
    </Stack>
  );
}

function OutlookCard({ outlook, isLevel }: { outlook: Outlook; isLevel: boolean }): ReactElement {
  const t = useT();
  const format = useFormat();
  const { colors } = useTheme();
  const base = {
    subject: isLevel ? t('content.outlook.level') : outlook.variety || t('content.outlook.modal'),
    price: formatRupees(outlook.basePrice),
    day: format.day(outlook.baseDate),
  };
  return (
    <Card style={[styles.computed, { borderColor: colors.outline }]}>
      <Row wrap justify="space-between">
        {outlook.direction === 'flat' ? (
          <Text variant="label" bold>
            {t('content.outlook.noDirection')}
          </Text>
        ) : (
          <DirectionLabel direction={outlook.direction} />
        )}
        <Text variant="micro">{t('content.outlook.for', { day: format.day(outlook.targetDate) })}</Text>
      </Row>
      {hasHorizonPassed(outlook.targetDate, new Date()) && (
        <Badge hue="warning" icon="clock" label={t('content.outlook.passed')} />
      )}
      <Row wrap justify="space-between">
        <Stat size="small" label={t('content.outlook.middle')} value={formatRupees(outlook.middle)} />
        <Stat
          size="small"
          align="right"
          label={t('content.outlook.range')}
          value={formatRange(outlook.low, outlook.high)}
        />
      </Row>
      <Text variant="caption">
        {t('content.outlook.base', base)} {!outlook.modelled && t('content.outlook.unmodelled')}
      </Text>
      <Divider />
      <Faring outlook={outlook} isLevel={isLevel} />
    </Card>
  );
}

/** For Commodity Detail, after the analysts' forecast. */
export function OutlookSection({ selection }: { selection: PriceSelection }): ReactElement | null {
  const user = useUser();
  const t = useT();
  const query = useOutlooks(selection);
  const [horizon, setHorizon] = useState<number>();
  const shown = query.data?.find(({ horizonDays }) => horizonDays === horizon) ?? query.data?.[0];
  // Only staff, who can load more history, are told why there is none.
  if (!shown && !isStaff(user)) return null;

  const isVarietyAcrossMandis = !selection.mandiId && selection.variety !== undefined;
  const whyNone = isVarietyAcrossMandis
    ? t('content.outlook.noneForVariety')
    : t('content.outlook.none', { reports: OUTLOOK_MIN_REPORTS });

  return (
    <Section
      padded
      title={t('content.outlook.title')}
      hint={query.data?.length === 0 ? whyNone : t('content.outlook.hint')}
    >
      <QueryView query={query} skeleton={<Skeleton height={140} />}>
        {(outlooks) =>
          shown && (
            <>
              {outlooks.length > 1 && (
                <Segmented
                  label={t('content.editor.horizon')}
                  options={outlooks.map(({ horizonDays: value }) => ({
                    value,
                    label: t('content.outlook.ahead', { count: value }),
                  }))}
                  value={shown.horizonDays}
                  onChange={setHorizon}
                />
              )}
              <OutlookCard outlook={shown} isLevel={!selection.mandiId} />
            </>
          )
        }
      </QueryView>
    </Section>
  );
}

// A dashed, unfilled card, so that nobody takes it for an analyst's.
const styles = StyleSheet.create({ computed: { borderStyle: 'dashed', backgroundColor: 'transparent' } });
