import type { Party } from '@tarazu/domain/books';
import type { ComponentProps, ReactElement } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import type { FieldProps } from '#ui';
import type { Overview } from '../store/pages';
import type { PartyAccount } from './usePartySearch';

import { useState } from 'react';
import { clamp, sortBy } from 'es-toolkit';
import { ScrollView, StyleSheet } from 'react-native';

import { partyNameKey } from '@tarazu/domain/books';
import { MAX_NAME_LENGTH } from '@tarazu/domain/input';
import { Refusal } from '@tarazu/domain/messages';
import { joinFacts, useWords } from '#i18n';
import { newId } from '#platform/ids';
import { Chip, Field, Input, space, useField } from '#ui';
import { accountInWords } from '../brokerage/words';
import { useBooks } from '../hooks';
import { balanceInWords } from '../shared/words';
import { NEW_ACCOUNT } from '../store/pages';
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
  /** With this, Enter takes the marked suggestion, if there is one, and the arrow keys move the mark. */
  onEnter?: (wasFilledIn: boolean) => unknown;
  /** Until something is typed, the lowest ranks are suggested first. */
  rankOf?: (party: Party) => number;
  autoFocus?: boolean;
}

/** A party is typed rather than picked from a sheet, since a new name is as common as a known one. */
export function PartyNameField<Values extends FieldValues, Output>({
  form,
  name,
  idName,
  onPick,
  onEnter,
  rankOf,
  autoFocus,
  ...frame
}: PartyNameFieldProps<Values, Output>): ReactElement {
  const words = useWords();
  const { parties, accounts } = useBooks().overview;
  const search = usePartySearch();
  const { value, error, onChange, ...binding } = useField(form, name);
  const picked = useField(form, idName);
  const [movedTo, setMovedTo] = useState<number>();

  const text: string = value ?? '';
  const named = partiesNamed(parties, text);
  const party = partyOf(parties, picked.value) ?? (named.length === 1 ? named[0] : undefined);
  const found = partyOf(parties, picked.value) ? [] : search(text);
  const suggestions = (rankOf && !text ? sortBy(found, [(each) => rankOf(each.party)]) : found).slice(
    0,
    MAX_SUGGESTIONS,
  );
  const isNew = text.trim() !== '' && named.length === 0;
  // A name that only sounds like the typed one may be another person's, so it is never marked unasked.
  const completes = (each: PartyAccount): boolean => partyNameKey(each.party.name).startsWith(partyNameKey(text));
  const markedAt = movedTo ?? (onEnter && isNew ? suggestions.findIndex(completes) : -1);
  const marked = suggestions[markedAt]?.party;
  const hint = party
    ? accountInWords(words, accounts[party.id] ?? NEW_ACCOUNT)
    : isNew && !marked && words.t('books.parties.isNew');

  const labelOf = ({ party: { id, name: own, phone, village }, account }: PartyAccount): string => {
    const hasNamesake = suggestions.some(
      (other) => other.party.id !== id && partyNameKey(other.party.name) === partyNameKey(own),
    );
    return joinFacts(own, hasNamesake && (joinFacts(village, phone) || balanceInWords(words, account.balance)));
  };
  const enter = (typed: string, chosen?: Party): void => {
    picked.onChange(chosen?.id ?? null);
    onChange(typed || null);
    setMovedTo(undefined);
    if (chosen) onPick?.(chosen);
  };
  const byKeyboard: Partial<ComponentProps<typeof Input>> | undefined = onEnter && {
    enterKeyHint: 'next',
    blurOnSubmit: false,
    onSubmitEditing() {
      if (marked) enter(marked.name, marked);
      onEnter(!!marked);
    },
    onKeyPress(event) {
      const step = { ArrowDown: 1, ArrowUp: -1 }[event.nativeEvent.key];
      if (!step) return;
      event.preventDefault();
      setMovedTo(clamp(markedAt + step, -1, suggestions.length - 1));
    },
  };

  return (
    <Field {...frame} error={error} hint={frame.hint ?? (hint || undefined)}>
      <Input
        {...binding}
        {...byKeyboard}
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
          {suggestions.slice(Math.max(markedAt, 0)).map((suggestion) => (
            <Chip
              key={suggestion.party.id}
              label={labelOf(suggestion)}
              selected={suggestion.party === marked || undefined}
              onPress={() => enter(suggestion.party.name, suggestion.party)}
            />
          ))}
        </ScrollView>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ suggestions: { gap: space.sm } });
