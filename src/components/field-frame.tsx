import type { ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { FONTS, RADII, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/hooks/use-theme';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  isDisabled?: boolean;
}

/** The visible label above a control, and its hint or error below. */
export function FieldFrame({ label, hint, error, children }: FieldProps & { children: ReactNode }): ReactNode {
  useAnnouncement(error ? `${label}: ${error}` : null);
  return (
    <Column gap="xs">
      <Text variant="captionStrong" style={styles.label}>
        {label}
      </Text>
      {children}
      {error ? (
        <Row gap="xs" align="flex-start" role="alert">
          <Icon name="alert-circle" size={16} color="danger" />
          <Text variant="caption" color="danger" style={styles.fill}>
            {error}
          </Text>
        </Row>
      ) : (
        !!hint && <Text variant="caption">{hint}</Text>
      )}
    </Column>
  );
}

/** Returns the style of the bordered box that text, date and select fields share. */
export function useFieldBoxStyle(
  { error, isDisabled }: Pick<FieldProps, 'error' | 'isDisabled'>,
  isFocused = false,
): ViewStyle[] {
  const { colors } = useTheme();
  const activeColor = error ? colors.danger : colors.primary;
  return [
    styles.box,
    {
      backgroundColor: isDisabled ? colors.surfaceMuted : colors.surface,
      borderColor: error || isFocused ? activeColor : colors.inputBorder,
      boxShadow: isFocused ? `0 0 0 1px ${activeColor}` : undefined,
    },
  ];
}

interface PickerBoxProps extends FieldProps {
  text: string | undefined;
  placeholder: string;
  icon: IconName;
  onPress: () => void;
}

/** A field box that opens a picker. */
export function PickerBox({ text, placeholder, icon, onPress, ...field }: PickerBoxProps): ReactNode {
  const boxStyle = useFieldBoxStyle(field);
  return (
    <FieldFrame {...field}>
      <Touchable
        aria-label={`${field.label}, ${text ?? placeholder}`}
        accessibilityHint={field.error ?? field.hint}
        disabled={field.isDisabled}
        onPress={onPress}
        style={boxStyle}
      >
        <Text color={text ? 'textPrimary' : 'textSecondary'} style={styles.pickerText}>
          {text ?? placeholder}
        </Text>
        <Icon name={icon} size={18} color="textSecondary" />
      </Touchable>
    </FieldFrame>
  );
}

/** 16 points, because Safari on iOS zooms in on a smaller input. The field box shows the focus. */
export const INPUT_TEXT_STYLE = {
  flex: 1,
  minWidth: 0,
  fontFamily: FONTS.regular,
  fontSize: 16,
  outlineWidth: 0,
  outlineStyle: 'solid',
} as const;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  label: { fontSize: 14, marginBottom: 2 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 50,
    paddingHorizontal: 14,
    borderRadius: RADII.md,
    borderWidth: 1,
  },
  pickerText: { flex: 1, fontSize: 16, paddingVertical: SPACING.sm },
});
