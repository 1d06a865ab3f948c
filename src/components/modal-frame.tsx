import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACING } from '@/constants/theme';
import { useIsWide } from '@/hooks/use-is-wide';
import { useTheme } from '@/hooks/use-theme';
import { IconButton } from './icon-button';
import { Column, Row } from './layout';
import { Text } from './text';

export interface ModalFrameProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Stays visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** False gives the content a fixed height and no scroll view, for content that is itself a virtualized list. */
  isScrollable?: boolean;
  children?: ReactNode;
}

/** A bottom sheet on a phone and a centred dialog on a wide screen. Features use `Sheet`. */
export function ModalFrame({
  title,
  subtitle,
  onClose,
  footer,
  isScrollable = true,
  children,
  overlay,
}: ModalFrameProps & { overlay?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={[styles.fill, { backgroundColor: colors.backdrop }]}>
        <Pressable accessible={false} tabIndex={-1} aria-hidden onPress={onClose} style={StyleSheet.absoluteFill} />
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.container, { marginTop: insets.top + SPACING.xxl }, isWide && styles.wideContainer]}
        >
          <View
            style={[
              styles.panel,
              { backgroundColor: colors.background, paddingBottom: SPACING.lg + (isWide ? 0 : insets.bottom) },
              isWide && styles.dialog,
              !isScrollable && styles.fixedHeight,
            ]}
          >
            <Row align="flex-start" style={styles.header}>
              <Column fill gap="xs" style={styles.titles}>
                <Text variant="heading" role="heading" aria-level={2}>
                  {title}
                </Text>
                {!!subtitle && <Text color="textSecondary">{subtitle}</Text>}
              </Column>
              <IconButton icon="close" variant="flat" label={t('common.close')} onPress={onClose} />
            </Row>
            {!isScrollable && <View style={[styles.fill, styles.content]}>{children}</View>}
            {isScrollable && !!children && (
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                {children}
              </ScrollView>
            )}
            {!!footer && (
              <Column gap="sm" style={styles.footer}>
                {footer}
              </Column>
            )}
          </View>
        </KeyboardAvoidingView>
        {overlay}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  container: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', pointerEvents: 'box-none' },
  wideContainer: { justifyContent: 'center', marginBottom: SPACING.xxl },
  panel: { width: '100%', maxWidth: 560, flexShrink: 1, borderTopLeftRadius: 28, borderTopRightRadius: 28 },
  dialog: { maxWidth: 500, borderBottomLeftRadius: 28, borderBottomRightRadius: 28 },
  fixedHeight: { height: 640 },
  header: { paddingTop: SPACING.md, paddingLeft: SPACING.xl, paddingRight: SPACING.sm },
  titles: { paddingTop: 9, paddingBottom: SPACING.xs },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  footer: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.md },
});
