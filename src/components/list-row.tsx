import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, SPACING } from '@/constants/theme';
import { Card } from './card';
import { Icon, type IconName } from './icon';
import { Column, Divider } from './layout';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

export interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'disabled'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Replaces `icon`, such as with an avatar or a check mark. */
  leading?: ReactNode;
  /** Muted text at the end of the row. */
  value?: string;
  /** Content at the end of the row. It may hold a control only when the row has no `onPress`. */
  trailing?: ReactNode;
  color?: ColorName;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  color,
  onPress,
  role,
  ...touchableProps
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} color={color ?? 'primary'} />)}
      <Column fill gap="none">
        <Text variant="bodyStrong" color={color}>
          {title}
        </Text>
        {!!subtitle && <Text variant="caption">{subtitle}</Text>}
      </Column>
      {!!value && (
        <Text color="textSecondary" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
      {onPress && !trailing && !role && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} role={role} style={styles.row} {...touchableProps}>
      {content}
    </Touchable>
  );
}

/** A card of rows with dividers between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={typeof row === 'object' && 'key' in row ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: 56, paddingVertical: 10 },
  value: { maxWidth: '45%' },
  group: { gap: 0, paddingVertical: SPACING.xs },
});
