import type { QueryKey } from '@tanstack/react-query';
import type { Page } from '@tarazu/domain/input';
import type { ReactElement, ReactNode } from 'react';
import type { SheetHandle } from './useExit';

import { Fragment, useDeferredValue, useRef, useState } from 'react';

import { createSearch } from '@tarazu/domain/search';
import { usePagedQuery } from '#api';
import { useT } from '#i18n';
import { SearchBox } from '../controls/Input';
import { List, PagedList } from '../data/PagedList';
import { ListRow } from '../data/Rows';
import { EmptyState } from '../feedback/States';
import { Icon } from '../Icon';
import { useIsWide } from '../theme';
import { useDebounced } from '../useDebounced';
import { Sheet } from './Sheet';

const MAX_OPTIONS_WITHOUT_SEARCH = 10;

export interface Option<Value = string> {
  value: Value;
  label: string;
  /** A second line, such as a mandi's district. */
  hint?: string;
  picture?: ReactNode;
}

interface RemoteOptions<Item> {
  /** The typed text is added to it. */
  queryKey: QueryKey;
  /** All that match, or a page of them. */
  load: (text: string, signal: AbortSignal, cursor?: string) => Promise<readonly Item[] | Page<Item>>;
}

/** A fixed list, a search of the caller's own, or a search on the server. */
export type OptionSource<Item> = readonly Item[] | ((text: string) => readonly Item[]) | RemoteOptions<Item>;

export interface PickerSheetProps<Item extends Option<unknown>> {
  visible?: boolean;
  title: string;
  options: OptionSource<Item>;
  /** The chosen option's value. */
  value?: Item['value'] | null;
  /** The sheet closes by itself afterwards. */
  onPick: (option: Item) => void;
  onClose: () => void;
  /** A first row that clears the choice, such as "All states". */
  none?: { label: string; onPick: () => void };
  searchLabel?: string;
  /** Drawn above the options, such as a row that adds what was typed. */
  renderHeader?: (text: string) => ReactNode;
}

function OptionRow({
  label,
  hint,
  picture,
  isChosen,
  onPress,
}: Omit<Option, 'value'> & {
  isChosen: boolean;
  onPress: () => void;
}): ReactElement {
  return (
    <ListRow
      title={label}
      subtitle={hint}
      leading={picture}
      tone={isChosen ? 'accent' : undefined}
      value={isChosen ? <Icon name="check" tone="accent" /> : undefined}
      chevron={false}
      onPress={onPress}
    />
  );
}

interface ResultsProps<Item> {
  keyOf: (option: Item) => string;
  renderItem: (option: Item) => ReactElement;
  header: ReactNode;
  empty: ReactElement;
}

function RemoteResults<Item>({
  source,
  text,
  ...list
}: ResultsProps<Item> & { source: RemoteOptions<Item>; text: string }): ReactElement {
  const settledText = useDebounced(text);
  const query = usePagedQuery<Item>({
    queryKey: [...source.queryKey, settledText],
    async fetchPage(cursor, signal) {
      const loaded = await source.load(settledText, signal, cursor);
      return 'items' in loaded ? loaded : { items: [...loaded], nextCursor: null };
    },
    keepPrevious: true,
  });
  return <PagedList {...list} query={query} />;
}

function OpenPicker<Item extends Option<unknown>>({
  title,
  options,
  value,
  onPick,
  onClose,
  none,
  searchLabel,
  renderHeader,
}: PickerSheetProps<Item>): ReactElement {
  const t = useT();
  const isWide = useIsWide();
  const [typed, setTyped] = useState('');
  const text = typed.trim();
  // The sheet answers the tap first, and a long list follows as it rises.
  const showsList = useDeferredValue(true, false);

  const handle = useRef<SheetHandle>(null);
  const pickAndClose = (pick: () => void) => () =>
    handle.current?.leave(() => {
      pick();
      onClose();
    });
  const noneRow = none && text === '' && (
    <OptionRow label={none.label} isChosen={value == null} onPress={pickAndClose(none.onPick)} />
  );
  const renderOption = (option: Item): ReactElement => (
    <OptionRow
      label={option.label}
      hint={option.hint}
      picture={option.picture}
      isChosen={option.value === value}
      onPress={pickAndClose(() => onPick(option))}
    />
  );
  const list: ResultsProps<Item> = {
    keyOf: (option) => String(option.value),
    renderItem: renderOption,
    header: noneRow,
    empty: <EmptyState icon="search" title={t('states.noMatches')} message={text && t('states.noMatchesHint')} />,
  };
  const renderList = (items: readonly Item[]): ReactElement => <List {...list} items={items} />;

  let results: ReactElement;
  if (typeof options === 'function') {
    results = renderList(options(text));
  } else if ('load' in options) {
    results = <RemoteResults {...list} source={options} text={text} />;
  } else if (options.length > MAX_OPTIONS_WITHOUT_SEARCH || renderHeader) {
    results = renderList(createSearch(options, ({ label, hint }) => [label, hint])(text));
  } else {
    return (
      <Sheet title={title} onClose={onClose} ref={handle} padded={false}>
        {noneRow}
        {options.map((option) => (
          <Fragment key={String(option.value)}>{renderOption(option)}</Fragment>
        ))}
      </Sheet>
    );
  }

  return (
    <Sheet title={title} onClose={onClose} ref={handle} padded={false} scroll={false}>
      {/* On a phone the keyboard would hide the options, which most people would rather tap than type. */}
      <SearchBox inset autoFocus={isWide} label={searchLabel ?? t('common.search')} value={typed} onChange={setTyped} />
      {renderHeader?.(text)}
      {showsList && results}
    </Sheet>
  );
}

/** Picks one of a list. Long lists get a search box. An option may carry more than its value and label. */
export function PickerSheet<Item extends Option<unknown>>({
  visible = true,
  ...rest
}: PickerSheetProps<Item>): ReactElement | null {
  return visible ? <OpenPicker {...rest} /> : null;
}
