import type { Day } from '@tarazu/domain/days';
import type { MissingMandi } from '@tarazu/domain/imports';
import type { State } from '@tarazu/domain/places';
import type { ReactElement } from 'react';

import { useState } from 'react';

import { localName } from '@tarazu/domain/catalogue';
import { formatNumber } from '@tarazu/domain/format';
import { StateChip, usePlaceName } from '#features/catalogue';
import { joinFacts, useFormat, useLanguage, useT } from '#i18n';
import { useMissingMandis } from '#queries/imports';
import { router, today } from '#state';
import {
  ChipBar,
  DayChip,
  EmptyState,
  IconButton,
  ListRow,
  PagedView,
  ProgressBar,
  Screen,
  Stack,
  Table,
  Text,
} from '#ui';
import { MarkClosedButton } from './closing/MarkClosedButton';
import { counted } from './wording';

function MissingTable({ missing, day }: { missing: MissingMandi[]; day: Day }): ReactElement {
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  const placeName = usePlaceName();
  const name = ({ mandi }: MissingMandi): string => localName(mandi, language);
  const place = ({ mandi }: MissingMandi): string => placeName(mandi.state, mandi.district);
  const markClosed = ({ mandi }: MissingMandi): ReactElement => <MarkClosedButton mandi={mandi} day={day} />;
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
        { title: t('desk.closing.markColumn'), align: 'right', flex: 0.6, render: markClosed },
      ]}
      renderNarrow={(item) => (
        <ListRow
          title={name(item)}
          subtitle={place(item)}
          action={markClosed(item)}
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
  const { usualCount = 0, missingCount = 0, closedCount = 0 } = query.data?.pages[0] ?? {};
  const summary = t('imports.missing.summary', {
    reported: formatNumber(usualCount - missingCount),
    usual: formatNumber(usualCount),
  });
  const closed = closedCount > 0 ? t('desk.closing.count', counted(closedCount)) : '';

  return (
    <Screen
      width="wide"
      onRefresh={query.refetch}
      actions={
        <IconButton icon="calendar" label={t('desk.closing.title')} onPress={() => router.open('ClosingDays')} />
      }
      header={
        <ChipBar>
          <DayChip value={date} onPick={setDate} />
          <StateChip value={state} onChange={setState} />
        </ChipBar>
      }
    >
      <PagedView query={query}>
        {({ pages }) => {
          if (usualCount === 0 && closedCount > 0)
            return <EmptyState icon="calendar" title={t('desk.closing.allClosed')} />;
          if (usualCount === 0)
            return (
              <EmptyState
                icon="history"
                title={t('imports.missing.noHistoryTitle')}
                message={t('imports.missing.noHistory')}
              />
            );
          if (missingCount === 0)
            return (
              <EmptyState icon="circle-check" title={t('imports.missing.allIn')} message={joinFacts(summary, closed)} />
            );
          return (
            <>
              <Stack padded gap="sm">
                <Text bold>{summary}</Text>
                <ProgressBar label={summary} value={1 - missingCount / usualCount} />
                <Text variant="caption">
                  {t('imports.missing.intro')} {closed}
                </Text>
              </Stack>
              <MissingTable day={date} missing={pages.flatMap((page) => page.items)} />
            </>
          );
        }}
      </PagedView>
    </Screen>
  );
}
