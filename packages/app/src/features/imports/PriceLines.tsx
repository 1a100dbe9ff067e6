import type { FilePrice, ListedRow } from '@tarazu/domain/imports';
import type { ReactElement, ReactNode } from 'react';
import type { Column, Tone } from '#ui';

import { compact } from 'es-toolkit';

import { localName } from '@tarazu/domain/catalogue';
import { formatRupees } from '@tarazu/domain/format';
import { columnName } from '@tarazu/domain/imports';
import { joinFacts, useFormat, useLanguage, useT } from '#i18n';
import { ListRow, Row, Stack, Table, Text } from '#ui';

type PriceLine = Pick<ListedRow, 'line' | 'message'> & { price: FilePrice };

interface PriceLinesProps<Line extends PriceLine> {
  label: string;
  lines: Line[];
  keyOf: (line: Line) => string;
  /** Of the reasons. */
  tone?: Tone;
  action?: Pick<Column<Line>, 'title' | 'render' | 'flex'>;
}

/** Prices as a file gave them, each with its line and the reason why it is listed. */
export function PriceLines<Line extends PriceLine>({
  label,
  lines,
  keyOf,
  tone,
  action,
}: PriceLinesProps<Line>): ReactElement {
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  const kind = ({ variety, grade }: FilePrice): string => joinFacts(variety, grade);
  const range = ({ minPrice, maxPrice }: FilePrice): string => `${formatRupees(minPrice)} – ${formatRupees(maxPrice)}`;
  const reason = ({ message }: Line): ReactNode =>
    !!message && (
      <Text variant="caption" tone={tone}>
        {message}
      </Text>
    );

  const figures = ({ price }: Line): ReactElement => (
    <Stack gap="none" align="flex-end">
      <Text bold>{formatRupees(price.modalPrice)}</Text>
      <Text variant="micro">{range(price)}</Text>
    </Stack>
  );
  const commodity = ({ price }: Line): ReactElement => (
    <Stack gap="none" grow>
      <Text>{localName(price.commodity, language)}</Text>
      {!!kind(price) && <Text variant="micro">{kind(price)}</Text>}
    </Stack>
  );

  return (
    <Table
      label={label}
      items={lines}
      keyOf={keyOf}
      columns={compact<Column<Line> | false | undefined>([
        { title: t('imports.line'), flex: 0.7, render: ({ line }) => <Text variant="caption">{line}</Text> },
        { title: columnName('commodity', language), flex: 2, render: commodity },
        { title: columnName('mandi', language), flex: 2, render: ({ price }) => localName(price.mandi, language) },
        { title: columnName('date', language), flex: 1.4, render: ({ price }) => format.recentDay(price.date) },
        { title: columnName('modal', language), flex: 1.6, align: 'right', render: figures },
        lines.some(({ message }) => message) && { title: t('imports.reason'), flex: 3, render: reason },
        action && { ...action, align: 'right' },
      ])}
      renderNarrow={(line) => (
        <ListRow
          title={
            <Row align="flex-start">
              <Stack gap="none" grow>
                <Text>
                  {joinFacts(localName(line.price.commodity, language), localName(line.price.mandi, language))}
                </Text>
                <Text variant="micro">
                  {joinFacts(
                    t('imports.lineNumber', { line: line.line }),
                    format.day(line.price.date),
                    kind(line.price),
                  )}
                </Text>
              </Stack>
              {figures(line)}
            </Row>
          }
          subtitle={
            <Stack gap="xs">
              {reason(line)}
              {action?.render(line)}
            </Stack>
          }
        />
      )}
    />
  );
}
