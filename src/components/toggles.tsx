import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADII } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { Icon } from './icon';
import { ListRow, type ListRowProps } from './list-row';
import { Touchable } from './touchable';

interface ToggleProps {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

type ToggleRowProps = ToggleProps & Pick<ListRowProps, 'title' | 'subtitle'>;

export function CheckMark({ isChecked }: { isChecked: boolean }): ReactNode {
  return (
    <Icon
      name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
      size={28}
      color={isChecked ? 'primary' : 'inputBorder'}
    />
  );
}

/** A square checkbox with no visible label, for selecting table rows. */
export function Checkbox({ label, value, onChange }: Omit<ToggleProps, 'isDisabled'> & { label: string }): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.checkbox}
    >
      <Icon name={value ? 'checkbox' : 'square-outline'} size={24} color={value ? 'primary' : 'inputBorder'} />
    </Touchable>
  );
}

export function CheckboxRow({
  value,
  onChange,
  isDisabled,
  ...rowProps
}: ToggleRowProps & Pick<ListRowProps, 'trailing'>): ReactNode {
  const leading =
    isDisabled && !value ? (
      <View style={styles.lock}>
        <Icon name="lock-closed-outline" color="inputBorder" />
      </View>
    ) : (
      <CheckMark isChecked={value} />
    );
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={value}
      disabled={isDisabled}
      leading={leading}
      onPress={() => onChange(!value)}
    />
  );
}

/** The whole row is the switch, so that its touch target and label are one element. */
export function SwitchRow({
  value,
  onChange,
  isDisabled,
  title,
  subtitle,
  icon,
}: ToggleRowProps & Pick<ListRowProps, 'icon'>): ReactNode {
  const { colors } = useTheme();
  const track = (
    <View
      style={[
        styles.track,
        { backgroundColor: value ? colors.primary : colors.inputBorder, alignItems: value ? 'flex-end' : 'flex-start' },
        isDisabled && styles.disabled,
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: colors.surface }]} />
    </View>
  );
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      icon={icon}
      role="switch"
      aria-checked={value}
      disabled={isDisabled}
      trailing={track}
      onPress={() => onChange(!value)}
    />
  );
}

const styles = StyleSheet.create({
  checkbox: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  lock: { width: 28, alignItems: 'center' },
  track: { width: 50, padding: 3, borderRadius: RADII.full },
  thumb: { width: 24, height: 24, borderRadius: RADII.full },
  disabled: { opacity: 0.45 },
});
