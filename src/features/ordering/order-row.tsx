import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { RADII, SPACING } from '@/constants/theme';
import { useIsWide } from '@/hooks/use-is-wide';
import { useTheme } from '@/hooks/use-theme';
import { playSelectionHaptic } from '@/lib/haptics';

/** A near-instant long press. Unlike `onPressIn`, it cannot start a drag after the finger has lifted. */
const HANDLE_PRESS_DELAY_MS = 10;

interface OrderRowProps {
  name: string;
  index: number;
  itemCount: number;
  isEditable: boolean;
  onMove: (toIndex: number) => void;
  onOpen: () => void;
  children: ReactNode;
}

export function OrderRow({ name, index, itemCount, isEditable, onMove, onOpen, children }: OrderRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isWide = useIsWide();
  const startDrag = useReorderableDrag();

  function beginDrag(): void {
    playSelectionHaptic();
    startDrag();
  }

  return (
    <Row gap="none" style={[styles.row, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      <Touchable disabled={!isEditable} onPress={onOpen} onLongPress={beginDrag} style={styles.content}>
        <Text variant="bodyStrong" color="textSecondary" align="center" style={styles.position}>
          {index + 1}
        </Text>
        {children}
      </Touchable>
      {isEditable && isWide && (
        <>
          <IconButton
            icon="arrow-up"
            variant="flat"
            color="textSecondary"
            label={t('eventEditor.ordering.moveItemUp', { name })}
            isDisabled={index === 0}
            onPress={() => onMove(index - 1)}
          />
          <IconButton
            icon="arrow-down"
            variant="flat"
            color="textSecondary"
            label={t('eventEditor.ordering.moveItemDown', { name })}
            isDisabled={index === itemCount - 1}
            onPress={() => onMove(index + 1)}
          />
        </>
      )}
      {isEditable && (
        <Pressable
          role="button"
          aria-label={t('eventEditor.ordering.moveItem', { name })}
          delayLongPress={HANDLE_PRESS_DELAY_MS}
          onLongPress={beginDrag}
          onPress={onOpen}
          style={styles.handle}
        >
          <Icon name="reorder-three" size={26} color="textSecondary" />
        </Pressable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: RADII.md, borderWidth: 1, marginBottom: SPACING.sm },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: 58, padding: SPACING.sm },
  position: { minWidth: 26 },
  // Without `touchAction`, a browser would scroll the list instead of dragging the row.
  handle: { touchAction: 'none', width: 48, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
});
