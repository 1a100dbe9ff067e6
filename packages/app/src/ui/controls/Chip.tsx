import type { ReactElement, ReactNode } from 'react';
import type { IconName } from '../Icon';
import type { TouchableProps } from './Touchable';

import { ScrollView, View } from 'react-native';

import { useT } from '#i18n';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { makeStyles, radius, space, tint, TOUCH_TARGET } from '../theme';
import { Touchable } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children' | 'style' | 'role'> {
  label: string;
  icon?: IconName;
  /** Leave it out for a chip that only acts. */
  selected?: boolean;
  /** `radio` for one of several that exclude each other. */
  role?: 'checkbox' | 'radio';
}

/** A small choice or shortcut. It is drawn 36 high inside a full-sized target. For a mere label, see `Badge`. */
export function Chip({ label, icon, selected, role = 'checkbox', ...rest }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      {...rest}
      role={selected === undefined ? 'button' : role}
      aria-checked={selected}
      feedback="dim"
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} tone={selected ? 'accent' : 'muted'} />}
        <Text variant="label">{label}</Text>
      </View>
    </Touchable>
  );
}

interface FilterChipProps {
  /** The filter's name, shown while it is not set. */
  label: string;
  value?: string | null;
  icon?: IconName;
  onPress: () => void;
  onClear?: () => void;
}

/** Opens a picker and shows what was picked, with a cross to clear it. */
export function FilterChip({ label, value, icon, onPress, onClear }: FilterChipProps): ReactElement {
  const styles = useStyles();
  const t = useT();
  const canClear = !!value && !!onClear;
  return (
    <View style={styles.filter}>
      <Touchable
        aria-label={value ? `${label}: ${value}` : label}
        onPress={onPress}
        feedback="dim"
        style={styles.target}
      >
        <View style={[styles.chip, !!value && styles.selected, canClear && styles.beforeCross]}>
          {icon && <Icon name={icon} size={16} tone={value ? 'accent' : 'muted'} />}
          <Text variant="label" numberOfLines={1}>
            {value || label}
          </Text>
          {!canClear && <Icon name="chevron-down" size={16} />}
        </View>
      </Touchable>
      {canClear && (
        <Touchable
          aria-label={t('common.clearNamed', { name: label })}
          onPress={onClear}
          feedback="dim"
          style={styles.crossTarget}
        >
          <Icon name="x" size={16} tone="strong" />
        </Touchable>
      )}
    </View>
  );
}

/** One line of chips that scrolls sideways, with the screen's margin at its ends. */
export function ChipBar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, flexShrink: 1, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.chip,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: tint(colors.accent) },
  filter: { flexDirection: 'row', flexShrink: 1, maxWidth: 240 },
  beforeCross: { paddingRight: 34 },
  crossTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: TOUCH_TARGET,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: 10,
  },
  bar: { flexGrow: 0, flexShrink: 0 },
  barContent: { alignItems: 'center', gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.xs },
}));
