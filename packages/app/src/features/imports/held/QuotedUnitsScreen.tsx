import type { RememberedUnit } from '@tarazu/domain/desk';
import type { ReactElement } from 'react';

import { localName } from '@tarazu/domain/catalogue';
import { columnName } from '@tarazu/domain/imports';
import { joinFacts, useFormat, useLanguage, useT } from '#i18n';
import { forgetUnit, useQuotedUnits } from '#queries/desk';
import { EmptyState, IconButton, ListRow, Notice, PagedView, Screen, Table, useAction } from '#ui';

export default function QuotedUnitsScreen(): ReactElement {
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  const query = useQuotedUnits();
  const nameOf = ({ commodity, mandi }: RememberedUnit): string =>
    joinFacts(localName(commodity, language), localName(mandi, language));
  const unitOf = ({ unit }: RememberedUnit): string => t(`desk.units.by.${unit}`);
  const forget = useAction({
    ...forgetUnit,
    ask: (item: RememberedUnit) => ({
      title: t('desk.units.forgetTitle'),
      message: t('desk.units.forgetMessage', { name: nameOf(item) }),
      confirmLabel: t('desk.units.forget'),
      danger: true,
    }),
  });
  const forgetButton = (item: RememberedUnit): ReactElement => (
    <IconButton
      icon="trash-2"
      tone="muted"
      label={t('desk.units.forgetNamed', { name: nameOf(item) })}
      onPress={() => forget.mutate(item)}
    />
  );

  return (
    <Screen width="wide" onRefresh={query.refetch}>
      <PagedView
        query={query}
        empty={<EmptyState icon="scale" title={t('desk.units.emptyTitle')} message={t('desk.units.empty')} />}
      >
        {(items) => (
          <>
            <Notice inset message={t('desk.units.intro')} />
            <Table
              label={t('desk.units.title')}
              items={items}
              keyOf={({ id }) => id}
              columns={[
                {
                  title: columnName('commodity', language),
                  flex: 2,
                  render: ({ commodity }) => localName(commodity, language),
                },
                { title: columnName('mandi', language), flex: 2, render: ({ mandi }) => localName(mandi, language) },
                { title: t('desk.units.quotes'), flex: 2, render: unitOf },
                { title: t('desk.units.since'), render: ({ createdAt }) => format.dayOf(createdAt) },
                { title: t('desk.units.forget'), align: 'right', render: forgetButton },
              ]}
              renderNarrow={(item) => (
                <ListRow title={nameOf(item)} subtitle={unitOf(item)} action={forgetButton(item)} />
              )}
            />
          </>
        )}
      </PagedView>
    </Screen>
  );
}
