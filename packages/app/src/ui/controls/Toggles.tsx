import type { ReactElement, Ref } from 'react';

import { View } from 'react-native';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { makeStyles, radius, space, TOUCH_TARGET, useTheme } from '../theme';
import { Touchable } from './Touchable';

export interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  ref?: Ref<View>;
}

function Wording({ label, hint }: Pick<ToggleProps, 'label' | 'hint'>): ReactElement {
  return (
    <View style={useStyles().wording}>
      <Text>{label}</Text>
      {!!hint && <Text variant="caption">{hint}</Text>}
    </View>
  );
}

/** A setting that applies at once. `bare` drops the row's margin and rule, for use inside a form. */
export function SwitchRow({
  label,
  hint,
  value,
  onChange,
  bare,
  ...rest
}: ToggleProps & { bare?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      {...rest}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      feedback={bare ? 'dim' : 'wash'}
      style={[styles.toggle, !bare && styles.row]}
    >
      <Wording label={label} hint={hint} />
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

export function Checkbox({ label, hint, value, onChange, ...rest }: ToggleProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      {...rest}
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      feedback="dim"
      style={styles.toggle}
    >
      <View style={[styles.box, value && styles.boxTicked]}>
        {value && <Icon name="check" size={16} color={colors.onFill} />}
      </View>
      <Wording label={label} hint={hint} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  toggle: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: TOUCH_TARGET },
  row: {
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  wording: { flex: 1 },
  track: { width: 44, padding: 3, borderRadius: 13, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 20, height: 20, borderRadius: 10, backgroundColor: 'white' },
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: radius.chip,
  },
  boxTicked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
