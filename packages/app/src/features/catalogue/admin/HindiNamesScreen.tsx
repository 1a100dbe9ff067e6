import type { HindiCorrection, HindiNameEntry } from '@tarazu/domain/catalogue';
import type { ReactElement } from 'react';
import type { HindiNamesFilter } from '#queries/names';

import { useState } from 'react';

import {
  devanagariNameField,
  HINDI_NAME_KINDS,
  HINDI_NAME_SOURCES,
  hindiCorrectionsSchema,
} from '@tarazu/domain/catalogue';
import { perform } from '#api';
import { joinFacts, useT } from '#i18n';
import { correctHindiNames, useHindiNames } from '#queries/names';
import {
  Chip,
  ChipBar,
  Divider,
  EmptyState,
  FieldError,
  IconButton,
  Input,
  PagedList,
  Row,
  Screen,
  SearchBox,
  Segmented,
  Stack,
  SubmitButton,
  Text,
  toast,
  useDebounced,
  useForm,
  useLeaveGuard,
} from '#ui';
import { StateChip } from '../pickers/places';
import { usePlaceName } from '../places';

interface NameRowProps {
  entry: HindiNameEntry;
  /** Undefined until it is changed or approved. */
  typed: string | undefined;
  onChange: (typed: string | undefined) => void;
}

function NameRow({ entry: { name, nameHi, source, state, district }, typed, onChange }: NameRowProps): ReactElement {
  const t = useT();
  const placeName = usePlaceName();
  const isWrong = typed !== undefined && !devanagariNameField.safeParse(typed).success;
  const isDoubtful = source === 'sound' && typed === undefined;

  return (
    <>
      <Row padded>
        <Stack gap="none" grow>
          <Text>{name}</Text>
          <Text variant="caption" tone={isDoubtful ? 'warning' : undefined}>
            {joinFacts(
              placeName(state, district),
              t(`catalogue.hindi.sources.${typed === undefined ? source : 'staff'}`),
            )}
          </Text>
        </Stack>
        <Stack gap="none" grow>
          <Input
            label={joinFacts(name, placeName(state, district))}
            value={typed ?? nameHi}
            invalid={isWrong}
            onChangeText={(text) => onChange(text === nameHi ? undefined : text)}
            trailing={
              isDoubtful && (
                <IconButton
                  icon="check"
                  label={t('catalogue.hindi.approve', { name })}
                  onPress={() => onChange(nameHi)}
                />
              )
            }
          />
          <FieldError error={isWrong ? t('catalogue.refusals.name_not_in_hindi') : undefined} />
        </Stack>
      </Row>
      <Divider />
    </>
  );
}

/** Changes are kept through searches and tabs, and saved together. */
export default function HindiNamesScreen(): ReactElement {
  const t = useT();
  const [q, setQ] = useState('');
  const [filter, setFilter] = useState<HindiNamesFilter>({ kind: 'mandi' });
  const { kind, source, state } = filter;
  const query = useHindiNames({ ...filter, q: useDebounced(q) });
  const form = useForm({
    schema: hindiCorrectionsSchema,
    defaultValues: { names: [] },
    async onSubmit(corrections) {
      await perform(correctHindiNames, corrections);
      form.reset();
      toast.success(t('catalogue.hindi.saved'));
    },
  });
  useLeaveGuard(form);
  const names: HindiCorrection[] = form.watch('names');

  function rowOf(entry: HindiNameEntry): ReactElement {
    const own = names.find((name) => name.kind === kind && name.key === entry.key);
    const change = (nameHi: string | undefined): void => {
      const changed: HindiCorrection[] = nameHi === undefined ? [] : [{ kind, key: entry.key, nameHi }];
      form.setValue('names', [...names.filter((name) => name !== own), ...changed], { shouldDirty: true });
    };
    return <NameRow entry={entry} typed={own?.nameHi} onChange={change} />;
  }

  return (
    <Screen
      scroll={false}
      footer={
        names.length > 0 && <SubmitButton form={form} label={t('catalogue.hindi.save', { count: names.length })} />
      }
      header={
        <>
          <Segmented
            inset
            label={t('catalogue.hindi.title')}
            options={HINDI_NAME_KINDS.map((value) => ({ value, label: t(`catalogue.hindi.kinds.${value}`) }))}
            value={kind}
            onChange={(value) => setFilter({ kind: value, source })}
          />
          <SearchBox inset label={t('catalogue.hindi.search')} value={q} onChange={setQ} />
          <ChipBar>
            {kind === 'mandi' && (
              <StateChip value={state} onChange={(value) => setFilter({ ...filter, state: value })} />
            )}
            {HINDI_NAME_SOURCES.map((value) => (
              <Chip
                key={value}
                label={t(`catalogue.hindi.sources.${value}`)}
                selected={source === value}
                onPress={() => setFilter({ ...filter, source: source === value ? undefined : value })}
              />
            ))}
          </ChipBar>
        </>
      }
    >
      <PagedList
        query={query}
        keyOf={({ key }) => key}
        empty={<EmptyState icon="search" title={t('states.noMatches')} message={t('catalogue.hindi.empty')} />}
        renderItem={rowOf}
      />
    </Screen>
  );
}
