import type { Party } from '@tarazu/domain/books';
import type { ReactElement } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import type { FieldProps } from '#ui';
import type { Overview } from '../store/pages';
import type { PartyAccount } from './usePartySearch';

import { ScrollView, StyleSheet } from 'react-native';

import { partyNameKey } from '@tarazu/domain/books';
import { MAX_NAME_LENGTH } from '@tarazu/domain/input';
import { Refusal } from '@tarazu/domain/messages';
import { ZERO_PAISE } from '@tarazu/domain/money';
import { joinFacts, useWords } from '#i18n';
import { newId } from '#platform/ids';
import { Chip, Field, Input, space, useField } from '#ui';
import { useBooks } from '../hooks';
import { balanceInWords } from '../shared/words';
import { partiesNamed, partyOf } from '../store/reading';
import { usePartySearch } from './usePartySearch';

const MAX_SUGGESTIONS = 6;

/** The id behind a `PartyNameField`: that of the party picked, else of the one with that name, else a new one. */
export function partyIdFor(
  parties: Overview['parties'],
  field: string,
  picked: string | null | undefined,
  name: string,
): string {
  if (picked && partyOf(parties, picked)) return picked;
  const [match, namesake] = partiesNamed(parties, name);
  if (namesake) throw new Refusal('invalid', 'party_name_shared', { field });
  return match?.id ?? newId();
}

interface PartyNameFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  /** The field that holds the id of a picked party. Typing clears it. */
  idName: Path<Values>;
  onPick?: (party: Party) => void;
  autoFocus?: boolean;
}

/** A party is typed rather than picked from a sheet, since a new name is as common as a known one. */
export function PartyNameField<Values extends FieldValues, Output>({
  form,
  name,
  idName,
  onPick,
  autoFocus,
  ...frame
}: PartyNameFieldProps<Values, Output>): ReactElement {
  const words = useWords();
  const { parties, accounts } = useBooks().overview;
  const search = usePartySearch();
  const { value, error, onChange, ...binding } = useField(form, name);
  const picked = useField(form, idName);

  const text: string = value ?? '';
  const named = partiesNamed(parties, text);
  const party = partyOf(parties, picked.value) ?? (named.length === 1 ? named[0] : undefined);
  const suggestions = partyOf(parties, picked.value) ? [] : search(text).slice(0, MAX_SUGGESTIONS);
  const isNew = text.trim() !== '' && named.length === 0;
  const hint = party
    ? balanceInWords(words, accounts[party.id]?.balance ?? ZERO_PAISE)
    : isNew && words.t('books.parties.isNew');

  const labelOf = ({ party: { id, name: own, phone, village }, account }: PartyAccount): string => {
    const hasNamesake = suggestions.some(
      (other) => other.party.id !== id && partyNameKey(other.party.name) === partyNameKey(own),
    );
    return joinFacts(own, hasNamesake && (joinFacts(village, phone) || balanceInWords(words, account.balance)));
  };
  const enter = (typed: string, chosen?: Party): void => {
    picked.onChange(chosen?.id ?? null);
    onChange(typed || null);
    if (chosen) onPick?.(chosen);
  };

  return (
    <Field {...frame} error={error} hint={frame.hint ?? (hint || undefined)}>
      <Input
        {...binding}
        label={frame.label}
        value={text}
        placeholder={words.t('books.parties.typeName')}
        autoFocus={autoFocus}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        maxLength={MAX_NAME_LENGTH}
        invalid={!!error}
        onChangeText={(typed) => enter(typed)}
      />
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.suggestions}
        >
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion.party.id}
              label={labelOf(suggestion)}
              onPress={() => enter(suggestion.party.name, suggestion.party)}
            />
          ))}
        </ScrollView>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ suggestions: { gap: space.sm } });
