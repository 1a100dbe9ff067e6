import type { Closure, WeeklyClosing } from '@tarazu/domain/desk';
import type { State } from '@tarazu/domain/places';
import type { ReactElement, ReactNode } from 'react';

import { useState } from 'react';
import { uniq } from 'es-toolkit';

import { mayReportOn } from '@tarazu/domain/accounts';
import { localName } from '@tarazu/domain/catalogue';
import { stateField } from '@tarazu/domain/places';
import { StateChip, usePlaceName } from '#features/catalogue';
import { joinFacts, useFormat, useLanguage, useT } from '#i18n';
import { removeClosure, useClosures } from '#queries/desk';
import { today, useUser } from '#state';
import { Button, ChipBar, EmptyState, IconButton, ListRow, PagedView, Row, Screen, Table, useAction } from '#ui';
import { HolidaySheet } from './HolidaySheet';
import { WeeklySheet } from './WeeklySheet';

export default function ClosingDaysScreen(): ReactElement {
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  const placeName = usePlaceName();
  const { mandiLimit } = useUser();
  const [state, setState] = useState<State>();
  const [sheet, setSheet] = useState<'holiday' | { weekly?: WeeklyClosing }>();
  const query = useClosures(state);

  const placeOf = (closure: Closure): string =>
    joinFacts(
      closure.mandi && localName(closure.mandi, language),
      closure.state ? placeName(closure.state) : t('desk.closing.reach.india'),
    );
  const reasonOf = ({ holiday }: Closure): string =>
    holiday ? localName(holiday, language) : t('desk.closing.weekly');
  const daysOf = ({ holiday, weekdays }: Closure): string =>
    holiday
      ? uniq([holiday.from, holiday.to]).map(format.day).join(' – ')
      : weekdays?.map((day) => t(`closed.weekdays.${day}`)).join(', ') || t('desk.closing.openAllWeek');
  const nameOf = (closure: Closure): string => joinFacts(placeOf(closure), reasonOf(closure));
  const remove = useAction({
    ...removeClosure,
    ask: (closure: Closure) => ({
      title: t('desk.closing.removeTitle'),
      message: joinFacts(nameOf(closure), daysOf(closure)),
      confirmLabel: t('common.remove'),
      danger: true,
    }),
  });

  function actionsOf(closure: Closure): ReactNode {
    const { mandi, weekdays } = closure;
    if (!mayReportOn(mandiLimit, mandi?.id ?? '')) return null;
    const place = { mandiId: mandi?.id, state: stateField.safeParse(closure.state).data };
    return (
      <Row gap="none">
        {weekdays && (
          <IconButton
            icon="pencil"
            tone="muted"
            label={joinFacts(t('common.edit'), nameOf(closure))}
            onPress={() => setSheet({ weekly: { ...place, weekdays } })}
          />
        )}
        <IconButton
          icon="trash-2"
          tone="muted"
          label={t('desk.closing.removeNamed', { name: nameOf(closure) })}
          onPress={() => remove.mutate(closure)}
        />
      </Row>
    );
  }

  return (
    <Screen
      width="wide"
      onRefresh={query.refetch}
      header={
        !mandiLimit && (
          <ChipBar>
            <StateChip value={state} onChange={setState} />
          </ChipBar>
        )
      }
      footer={
        <Row>
          <Button grow variant="secondary" label={t('desk.closing.weekly')} onPress={() => setSheet({})} />
          <Button grow label={t('desk.closing.addHoliday')} onPress={() => setSheet('holiday')} />
        </Row>
      }
    >
      <PagedView
        query={query}
        empty={<EmptyState icon="calendar" title={t('desk.closing.emptyTitle')} message={t('desk.closing.empty')} />}
      >
        {(closures) => (
          <Table
            label={t('desk.closing.title')}
            items={closures}
            keyOf={({ id }) => id}
            columns={[
              { title: t('desk.closing.place'), flex: 3, render: placeOf },
              { title: t('desk.closing.reason'), flex: 2, render: reasonOf },
              { title: t('desk.closing.when'), flex: 3, render: daysOf },
              { title: t('common.edit'), align: 'right', render: actionsOf },
            ]}
            renderNarrow={(closure) => (
              <ListRow
                title={placeOf(closure)}
                subtitle={joinFacts(reasonOf(closure), daysOf(closure))}
                action={actionsOf(closure)}
              />
            )}
          />
        )}
      </PagedView>
      {sheet === 'holiday' && <HolidaySheet day={today()} onClose={() => setSheet(undefined)} />}
      {typeof sheet === 'object' && <WeeklySheet start={sheet.weekly} onClose={() => setSheet(undefined)} />}
    </Screen>
  );
}
