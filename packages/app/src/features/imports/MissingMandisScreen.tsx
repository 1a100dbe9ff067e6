import type { MissingMandi } from '@tarazu/domain/imports';
import type { State } from '@tarazu/domain/places';
import type { ReactElement } from 'react';

import { useState } from 'react';

import { localName } from '@tarazu/domain/catalogue';
import { formatNumber } from '@tarazu/domain/format';
import { StateChip, usePlaceName } from '#features/catalogue';
import { useFormat, useLanguage, useT } from '#i18n';
import { useMissingMandis } from '#queries/imports';
import { today } from '#state';
import { ChipBar, DayChip, EmptyState, ListRow, PagedView, ProgressBar, Screen, Stack, Table, Text } from '#ui';

function MissingTable({ missing }: { missing: MissingMandi[] }): ReactElement {
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  const placeName = usePlaceName();
  const name = ({ mandi }: MissingMandi): string => localName(mandi, language);
  const place = ({ mandi }: MissingMandi): string => placeName(mandi.state, mandi.district);
  return (
    <Table
      label={t('imports.missing.title')}
      items={missing}
      keyOf={({ mandi }) => mandi.id}
      columns={[
        { title: t('catalogue.mandi'), flex: 2, render: name },
        { title: t('catalogue.place'), flex: 2, render: place },
        {
          title: t('imports.missing.daysReported'),
          align: 'right',
          render: ({ daysReported }) => String(daysReported),
        },
        { title: t('imports.missing.lastPrice'), align: 'right', render: ({ lastDate }) => format.recentDay(lastDate) },
      ]}
      renderNarrow={(item) => (
        <ListRow
          title={name(item)}
          subtitle={place(item)}
          value={
            <>
              <Text variant="micro">{t('imports.missing.lastPrice')}</Text>
              <Text variant="label">{format.recentDay(item.lastDate)}</Text>
            </>
          }
        />
      )}
    />
  );
}

export default function MissingMandisScreen(): ReactElement {
  const t = useT();
  const [date, setDate] = useState(today());
  const [state, setState] = useState<State>();
  const query = useMissingMandis({ date, state });
  const { usualCount = 0, missingCount = 0 } = query.data?.pages[0] ?? {};
  const summary = t('imports.missing.summary', {
    reported: formatNumber(usualCount - missingCount),
    usual: formatNumber(usualCount),
  });

  return (
    <Screen
      width="wide"
      onRefresh={query.refetch}
      header={
        <ChipBar>
          <DayChip value={date} onPick={setDate} />
          <StateChip value={state} onChange={setState} />
        </ChipBar>
      }
    >
      <PagedView query={query}>
        {({ pages }) => {
          if (usualCount === 0)
            return (
              <EmptyState
                icon="history"
                title={t('imports.missing.noHistoryTitle')}
                message={t('imports.missing.noHistory')}
              />
            );
          if (missingCount === 0)
            return <EmptyState icon="circle-check" title={t('imports.missing.allIn')} message={summary} />;
          return (
            <>
              <Stack padded gap="sm">
                <Text bold>{summary}</Text>
                <ProgressBar label={summary} value={1 - missingCount / usualCount} />
                <Text variant="caption">{t('imports.missing.intro')}</Text>
              </Stack>
              <MissingTable missing={pages.flatMap((page) => page.items)} />
            </>
          );
        }}
      </PagedView>
    </Screen>
  );
}
