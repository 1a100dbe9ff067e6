import type { entryFieldsSchema } from '@tarazu/domain/books';
import type { ComponentProps, ReactElement } from 'react';
import type { TextInput } from 'react-native';
import type { FormOf, TypedValue } from '#ui';
import type { Choosing, GridColumn, RowValues } from './columns';

import { useState } from 'react';
import { clamp } from 'es-toolkit';
import { View } from 'react-native';

import { Input, makeStyles, NumberInput, radius, space, Text, tint, TOUCH_TARGET, Touchable, useField } from '#ui';

interface CellProps {
  form: FormOf<typeof entryFieldsSchema>;
  column: GridColumn;
  isActive: boolean;
  onMount: (input: TextInput | null) => void;
  onActivate: () => void;
  onDone: () => void;
  onCancel: () => void;
}

type Box = Omit<ComponentProps<typeof Input>, 'value' | 'onChange' | 'onChangeText'>;
type KeyPress = NonNullable<Box['onKeyPress']>;

const LIST_WIDTH = { party: 460, other: 220 };

/** The row always holds the marked suggestion, so Enter and Tab need only move on. */
function ChoiceCell({
  choosing,
  form,
  column,
  isActive,
  onDone,
  box,
}: CellProps & { choosing: Choosing; box: Box }): ReactElement {
  const styles = useStyles();
  const [typed, setTyped] = useState<string>();
  const [marked, setMarked] = useState(-1);
  if (!isActive && (typed !== undefined || marked >= 0)) {
    setTyped(undefined);
    setMarked(-1);
  }
  const row = form.getValues();
  const shown = choosing.show(row) ?? '';
  const suggestions = isActive ? choosing.suggest(typed ?? '', row) : [];

  function mark(index: number, among = suggestions): void {
    setMarked(index);
    for (const [name, value] of Object.entries(among[index]?.values ?? choosing.blank))
      form.setValue(name as keyof RowValues, value, { shouldDirty: true });
    form.clearErrors(column.name);
  }
  const moveMark: KeyPress = (event) => {
    if (typed === undefined && ['Backspace', 'Delete'].includes(event.nativeEvent.key)) mark(-1);
    const step = { ArrowDown: 1, ArrowUp: -1 }[event.nativeEvent.key];
    if (!step || suggestions.length === 0) return box.onKeyPress?.(event);
    event.preventDefault();
    mark(clamp(marked + step, 0, suggestions.length - 1));
  };
  const isUnread = !!typed?.trim() && suggestions.length === 0;

  return (
    <>
      <Input
        {...box}
        invalid={box.invalid || isUnread}
        // Typing replaces the choice, which stays in view until then.
        value={typed ?? (isActive ? '' : shown)}
        placeholder={shown}
        onKeyPress={moveMark}
        onSubmitEditing={() => isUnread || onDone()}
        onChangeText={(text) => {
          setTyped(text);
          mark(text.trim() ? 0 : -1, choosing.suggest(text, row));
        }}
      />
      {suggestions.length > 0 && (
        <View
          role="radiogroup"
          aria-label={column.title}
          style={[styles.list, { width: LIST_WIDTH[column.name === 'partyName' ? 'party' : 'other'] }]}
        >
          {suggestions.map(({ label, hint }, index) => (
            <Touchable
              key={index}
              role="radio"
              aria-checked={index === marked}
              tabIndex={-1}
              style={[styles.suggestion, index === marked && styles.marked]}
              onPress={() => {
                mark(index);
                onDone();
              }}
            >
              <Text grow numberOfLines={1}>
                {label}
              </Text>
              <Text variant="caption">{hint}</Text>
            </Touchable>
          ))}
        </View>
      )}
    </>
  );
}

export function Cell(props: CellProps): ReactElement {
  const styles = useStyles();
  const { form, column, onMount, onActivate, onDone, onCancel } = props;
  const { name, title, content } = column;
  const { value, error, onChange, ref } = useField(form, name);
  const box: Box = {
    ref: (input) => {
      ref(input);
      onMount(input);
    },
    label: title,
    invalid: !!error,
    autoComplete: 'off',
    selectTextOnFocus: typeof content === 'string' && !!value,
    blurOnSubmit: false,
    boxStyle: styles.box,
    onFocus: onActivate,
    onSubmitEditing: onDone,
    onKeyPress: ({ nativeEvent }) => nativeEvent.key === 'Escape' && onCancel(),
  };

  if (content === 'text') return <Input {...box} value={String(value ?? '')} onChangeText={onChange} />;
  if (content === 'number')
    return <NumberInput {...box} value={value as TypedValue} onChange={onChange} style={styles.figure} />;
  return <ChoiceCell {...props} choosing={content} box={box} />;
}

const useStyles = makeStyles(({ colors }) => ({
  box: { paddingHorizontal: space.sm },
  figure: { textAlign: 'right' },
  list: {
    position: 'absolute',
    top: '100%',
    marginTop: space.xs,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
  },
  marked: { backgroundColor: tint(colors.accent) },
}));
