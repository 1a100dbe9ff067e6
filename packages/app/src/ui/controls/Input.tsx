import type { ReactElement, ReactNode, Ref } from 'react';
import type { StyleProp, TextInputProps, ViewStyle } from 'react-native';
import type { IconName } from '../Icon';

import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { useT } from '#i18n';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { DISABLED_OPACITY, makeStyles, radius, space, TOUCH_TARGET, useTheme } from '../theme';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

export interface InputProps extends TextInputProps {
  /** What a screen reader says. `Field` draws the label that is seen. */
  label: string;
  icon?: IconName;
  /** Fixed text before what is typed, such as ₹. */
  prefix?: string;
  /** Fixed text after it, such as a unit. */
  suffix?: string;
  /** A button inside the box. */
  trailing?: ReactNode;
  invalid?: boolean;
  disabled?: boolean;
  boxStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

/** A text box that belongs to no form. In a form, use `TextField` or `NumberField`. */
export function Input({
  label,
  icon,
  prefix,
  suffix,
  trailing,
  invalid,
  disabled,
  boxStyle,
  style,
  onFocus,
  onBlur,
  ...rest
}: InputProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const [isFocused, setFocused] = useState(false);
  return (
    <View
      aria-disabled={disabled}
      style={[
        styles.box,
        boxStyle,
        isFocused && styles.focused,
        invalid && styles.invalid,
        disabled && styles.disabled,
      ]}
    >
      {icon && <Icon name={icon} size={18} />}
      {!!prefix && (
        <Text tone="muted" style={styles.affix}>
          {prefix}
        </Text>
      )}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        readOnly={disabled}
        placeholderTextColor={theme.tones.muted}
        cursorColor={theme.colors.accent}
        keyboardAppearance={theme.name}
        // A box of several lines grows with its text. iOS lifts it above the keyboard only if it cannot scroll itself.
        scrollEnabled={rest.multiline ? false : undefined}
        {...rest}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, rest.multiline && styles.multiline, style]}
      />
      {!!suffix && (
        <Text variant="caption" style={styles.affix}>
          {suffix}
        </Text>
      )}
      {!!trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

interface SearchBoxProps extends Omit<InputProps, 'onChange' | 'onChangeText'> {
  value: string;
  onChange: (text: string) => void;
  /** Adds the screen's margin, for use in a screen's `header`. */
  inset?: boolean;
}

/** Its label is also its placeholder. Pass the text through `useDebounced` before asking the server. */
export function SearchBox({ onChange, inset, ...rest }: SearchBoxProps): ReactElement {
  const styles = useStyles();
  const t = useT();
  return (
    <Input
      role="searchbox"
      icon="search"
      placeholder={rest.label}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={100}
      onChangeText={onChange}
      boxStyle={[styles.search, inset && styles.inset]}
      trailing={
        rest.value !== '' && <IconButton icon="x" tone="muted" label={t('common.clear')} onPress={() => onChange('')} />
      }
      {...rest}
    />
  );
}

interface SelectBoxProps {
  label: string;
  /** The words for what is chosen. */
  value?: string | null;
  placeholder?: string;
  icon?: IconName;
  invalid?: boolean;
  disabled?: boolean;
  onPress: () => void;
  ref?: Ref<View>;
}

/** Looks like a text box and opens a sheet. */
export function SelectBox({
  label,
  value,
  placeholder,
  icon = 'chevron-down',
  invalid,
  ...rest
}: SelectBoxProps): ReactElement {
  const styles = useStyles();
  const t = useT();
  return (
    <Touchable
      {...rest}
      aria-label={value ? `${label}: ${value}` : label}
      style={[styles.box, invalid && styles.invalid]}
    >
      <Text tone={value ? 'strong' : 'muted'} numberOfLines={1} grow style={styles.chosen}>
        {value || (placeholder ?? t('common.choose'))}
      </Text>
      <Icon name={icon} size={18} />
    </Touchable>
  );
}

// Browsers on iPhones zoom in on a field whose text is any smaller.
const FIELD_FONT_SIZE = 16;

const useStyles = makeStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 48,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
  },
  focused: { borderColor: colors.accent, outlineColor: colors.accent, outlineStyle: 'solid', outlineWidth: 1 },
  invalid: { borderColor: colors.down, outlineColor: colors.down },
  disabled: { opacity: DISABLED_OPACITY },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    width: 0,
    minHeight: TOUCH_TARGET,
    padding: 0,
    color: colors.strong,
    fontSize: FIELD_FONT_SIZE,
    fontVariant: ['tabular-nums'],
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, paddingVertical: 10, lineHeight: 24, textAlignVertical: 'top' },
  affix: { flexShrink: 0 },
  trailing: { marginRight: -space.md },
  search: { minHeight: TOUCH_TARGET, borderColor: colors.hairline, backgroundColor: colors.surface },
  inset: { marginHorizontal: space.lg, marginBottom: space.sm },
  chosen: { fontSize: FIELD_FONT_SIZE },
}));
