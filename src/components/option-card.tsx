import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { Icon } from './icon';
import { Column } from './layout';
import type { Option } from './option';
import { Text } from './text';
import { CheckMark } from './toggles';
import { Touchable } from './touchable';

interface OptionCardProps extends Omit<Option<unknown>, 'value'> {
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function OptionCard({ label, description, icon, isSelected, isDisabled, onPress }: OptionCardProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.card,
        {
          backgroundColor: isSelected ? colors.primaryContainer : colors.surface,
          borderColor: isSelected ? colors.primary : colors.border,
        },
        isDisabled && styles.disabled,
      ]}
    >
      {icon && <Icon name={icon} size={22} color="primary" />}
      <Column fill gap="none">
        <Text variant="bodyStrong">{label}</Text>
        {!!description && <Text variant="caption">{description}</Text>}
      </Column>
      <CheckMark isChecked={isSelected} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 54,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderRadius: RADII.md,
    borderWidth: 1.5,
  },
  disabled: { opacity: 0.5 },
});
