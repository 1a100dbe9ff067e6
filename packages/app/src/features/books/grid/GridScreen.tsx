import type { Entry } from '@tarazu/domain/books';
import type { ReactElement } from 'react';
import type { TextInput } from 'react-native';
import type { FormOf } from '#ui';
import type { Shown } from '../store/pages';
import type { GridColumn, RowValues } from './columns';

import { useEffect, useRef, useState } from 'react';
import { compact } from 'es-toolkit';
import { useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { ENTRY_TYPES, entryFieldsSchema, entryKind, totalOf } from '@tarazu/domain/books';
import { formatNumber } from '@tarazu/domain/format';
import { Refusal } from '@tarazu/domain/messages';
import { joinFacts, useT } from '#i18n';
import { router, today } from '#state';
import {
  EmptyState,
  FieldError,
  makeStyles,
  Screen,
  space,
  Stack,
  Text,
  tint,
  TOUCH_TARGET,
  Touchable,
  useForm,
  useIsWide,
  useLeaveGuard,
} from '#ui';
import { fieldsForeignTo } from '../entries/retyping';
import { useBooks, useBooksQuery, useRecord } from '../hooks';
import { partyIdFor } from '../parties/PartyNameField';
import { LinesHeading } from '../shared/Lines';
import { OnceFetched, SyncNotices, useSyncStatus } from '../shared/SyncStatus';
import { formatPaise } from '../shared/words';
import { saving } from '../store/queue';
import { findRecord } from '../store/reading';
import { Cell } from './Cells';
import { useColumns } from './columns';

/** Leaves room under the row for the longest list of suggestions. */
const MIN_HEIGHT = 520;

function cellText({ name, content }: GridColumn, row: RowValues): string {
  if (typeof content === 'object') return content.show(row) ?? '';
  const value = row[name];
  return typeof value === 'number' ? formatNumber(value) : String(value ?? '');
}

interface SavedRowProps {
  entry: Shown<Entry>;
  columns: GridColumn[];
  isEdited: boolean;
  onPress: () => void;
}

function SavedRow({ entry, columns, isEdited, onPress }: SavedRowProps): ReactElement {
  const styles = useStyles();
  const row = entryFieldsSchema.encode(entry);
  return (
    <Touchable onPress={onPress} style={[styles.row, isEdited && styles.edited]}>
      {columns.map((column) => (
        <View key={column.name} style={{ flex: column.flex }}>
          <Text numberOfLines={1} align={column.content === 'number' ? 'right' : 'left'} style={styles.words}>
            {column.name === 'amount' ? formatPaise(entry.amount) : cellText(column, row)}
          </Text>
        </View>
      ))}
    </Touchable>
  );
}

interface OpenRowProps {
  columns: GridColumn[];
  /** A saved entry that is being corrected. */
  edited?: Entry;
  /** It is given no id where nothing was saved. */
  onFinish: (id?: string) => void;
}

/** The row being typed. The next one starts with its date, type and mode, since vouchers come in piles of a kind. */
function OpenRow({ columns, edited, onFinish }: OpenRowProps): ReactElement {
  const styles = useStyles();
  const t = useT();
  const record = useRecord();
  const { parties } = useBooks().overview;
  // The form's own `setFocus` waits for a timer, and a quick typist's next key would land in the cell before.
  const inputs = useRef(new Map<string, TextInput | null>());
  const [active, setActive] = useState<GridColumn['name']>();

  const form: FormOf<typeof entryFieldsSchema> = useForm({
    schema: entryFieldsSchema,
    defaultValues: { date: today(), type: 'sale' },
    async onSubmit(fields) {
      if (fields.quantity && !fields.commodityId)
        throw new Refusal('invalid', 'value_required', { field: 'commodityId' });
      const partyId = fields.partyName
        ? partyIdFor(parties, 'partyName', fields.partyId, fields.partyName)
        : fields.partyId;
      const step = saving(entryKind, { record: edited }, { ...fields, partyId });
      await record(step);
      finish(step.id);
    },
  });
  useLeaveGuard(form);

  function finish(id?: string): void {
    const { date, type, paymentMode, bankId } = form.getValues();
    form.reset({ date, type, paymentMode, bankId }, { keepFieldsRef: true });
    onFinish(id);
  }

  useEffect(() => {
    if (edited) form.reset(entryFieldsSchema.encode(edited), { keepFieldsRef: true });
    inputs.current.get(edited ? 'amount' : 'type')?.focus();
  }, [form, edited]);

  const { type } = useWatch({ control: form.control });
  const open = columns.filter(({ isFor }) => !isFor || (type && isFor(type)));
  const { errors } = useFormState({ control: form.control });

  function moveOn(from: GridColumn): void {
    const next = open[open.indexOf(from) + 1];
    inputs.current.get(next?.name ?? 'type')?.focus();
    if (next) return;
    const closed = columns.filter((column) => !open.includes(column)).map(({ name }) => name);
    for (const name of [...closed, ...(type ? fieldsForeignTo(type) : [])]) form.setValue(name, null);
    void form.submit();
  }

  const complaints = columns.map(({ name, title }) => errors[name] && `${title}: ${errors[name].message}`);
  return (
    <>
      <View
        role="group"
        aria-label={t(edited ? 'books.entries.edit' : 'books.entries.add')}
        style={[styles.row, styles.openRow]}
      >
        {columns.map((column) => (
          <View key={column.name} style={{ flex: column.flex }}>
            {open.includes(column) && (
              <Cell
                form={form}
                column={column}
                isActive={column.name === active}
                onMount={(input) => void inputs.current.set(column.name, input)}
                onActivate={() => setActive(column.name)}
                onDone={() => moveOn(column)}
                onCancel={() => finish()}
              />
            )}
          </View>
        ))}
      </View>
      <Stack padded gap="xs">
        <FieldError error={joinFacts(...complaints, errors.root?.message)} />
        <Text variant="caption" align="right">
          {t(edited ? 'grid.correcting' : 'grid.keys')}
        </Text>
      </Stack>
    </>
  );
}

function Grid(): ReactElement {
  const styles = useStyles();
  const t = useT();
  const columns = useColumns();
  const [ids, setIds] = useState<string[]>([]);
  const [edited, setEdited] = useState<Entry>();
  const { data: saved = [] } = useBooksQuery(['grid', ids], async (pages) =>
    compact(await Promise.all(ids.map((id) => findRecord(pages, entryKind, id)))).filter(({ voided }) => !voided),
  );
  const totals = ENTRY_TYPES.map((type) => {
    const total = totalOf(type, saved);
    return total > 0 && `${t(`books.types.${type}`)} ${formatPaise(total)}`;
  });

  return (
    <View style={{ minHeight: MIN_HEIGHT }}>
      <View aria-hidden style={[styles.row, styles.head]}>
        {columns.map(({ name, title, flex, content }) => (
          <View key={name} style={{ flex }}>
            <Text variant="micro" bold align={content === 'number' ? 'right' : 'left'} style={styles.words}>
              {title}
            </Text>
          </View>
        ))}
      </View>
      <OpenRow
        columns={columns}
        edited={edited}
        onFinish={(id) => {
          if (id && !edited) setIds((earlier) => [id, ...earlier]);
          setEdited(undefined);
        }}
      />
      {saved.length > 0 && (
        <LinesHeading title={t('grid.saved', { count: saved.length })} total={joinFacts(...totals)} />
      )}
      {saved.map((entry) => (
        <SavedRow
          key={entry.id}
          entry={entry}
          columns={columns}
          isEdited={entry.id === edited?.id}
          onPress={() => setEdited(entry)}
        />
      ))}
    </View>
  );
}

/** Entries one after another, from the keyboard alone. */
export default function GridScreen(): ReactElement {
  const t = useT();
  const add = { label: t('books.entries.add'), onPress: () => router.replace('EntryForm') };
  return (
    <Screen width="wide" subtitle={useSyncStatus()}>
      <SyncNotices />
      {useIsWide() ? (
        <OnceFetched>
          <Grid />
        </OnceFetched>
      ) : (
        <EmptyState icon="monitor" title={t('grid.narrowTitle')} message={t('grid.narrowMessage')} action={add} />
      )}
    </Screen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.lg,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  head: { minHeight: 34, backgroundColor: colors.surface },
  openRow: { zIndex: 1, paddingVertical: space.sm },
  edited: { backgroundColor: tint(colors.accent) },
  words: { paddingHorizontal: space.sm },
}));
