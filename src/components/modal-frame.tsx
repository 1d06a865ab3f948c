import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACING } from '@/constants/theme';
import { useIsWide } from '@/hooks/use-is-wide';
import { useTheme } from '@/hooks/use-theme';
import { FormScrollView } from './form-scroll-view';
import { IconButton } from './icon-button';
import { Column, Row } from './layout';
import { ModalWindow } from './modal-window';
import { Text } from './text';
import { useDragToClose } from './use-drag-to-close';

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
  isStacked,
  overlay,
}: ModalFrameProps & { isStacked: boolean; overlay?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const { translateY, dragHandlers } = useDragToClose(onClose);
  const bottomInset = isWide ? 0 : insets.bottom;

  // The subtitle scrolls: fixed under the title, it would leave no room for an input above a short phone's keyboard.
  const content = (
    <>
      {!!subtitle && <Text color="textSecondary">{subtitle}</Text>}
      {children}
    </>
  );
  const contentStyle = [styles.content, !!subtitle && styles.subtitledContent];
  return (
    <ModalWindow label={title} isStacked={isStacked} onClose={onClose}>
      {/* Focus events bubble through the React tree, and would scroll the `FormScrollView` beneath the window. */}
      <View onFocus={(event) => event.stopPropagation()} style={[styles.fill, { backgroundColor: colors.backdrop }]}>
        {/* Not a Pressable, which the browser's focus trap would focus. */}
        <View
          aria-hidden
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
          style={StyleSheet.absoluteFill}
        />
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottomInset}
          style={[styles.container, { marginTop: insets.top + SPACING.xxl }, isWide && styles.wideContainer]}
        >
          <Animated.View
            style={[
              styles.panel,
              {
                backgroundColor: colors.background,
                boxShadow: `0 0 0 1px ${colors.border}`,
                paddingBottom: SPACING.lg + bottomInset,
                transform: [{ translateY }],
              },
              isWide && styles.dialog,
              !isScrollable && styles.fixedHeight,
            ]}
          >
            <View {...(!isWide && dragHandlers)} style={!isWide && styles.dragArea}>
              {!isWide && <View style={[styles.grabber, { backgroundColor: colors.border }]} />}
              <Row align="flex-start" style={styles.header}>
                <Text variant="heading" role="heading" aria-level={2} style={styles.title}>
                  {title}
                </Text>
                <IconButton icon="close" variant="flat" label={t('common.close')} onPress={onClose} />
              </Row>
            </View>
            {!isScrollable && <View style={[styles.fill, contentStyle]}>{content}</View>}
            {isScrollable && !!(subtitle || children) && (
              <FormScrollView contentContainerStyle={contentStyle}>{content}</FormScrollView>
            )}
            {!!footer && (
              <Column gap="sm" style={styles.footer}>
                {footer}
              </Column>
            )}
          </Animated.View>
        </KeyboardAvoidingView>
        {overlay}
      </View>
    </ModalWindow>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  container: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', pointerEvents: 'box-none' },
  wideContainer: { justifyContent: 'center', marginBottom: SPACING.xxl },
  panel: { width: '100%', maxWidth: 560, flexShrink: 1, borderTopLeftRadius: 28, borderTopRightRadius: 28 },
  dialog: { maxWidth: 500, borderBottomLeftRadius: 28, borderBottomRightRadius: 28 },
  fixedHeight: { height: 640 },
  // Without these, a browser would scroll the page or select the title instead of dragging the sheet.
  dragArea: { touchAction: 'none', userSelect: 'none' },
  grabber: {
    position: 'absolute',
    top: SPACING.sm,
    alignSelf: 'center',
    width: 36,
    height: 5,
    borderRadius: RADII.full,
  },
  header: { paddingTop: SPACING.md, paddingLeft: SPACING.xl, paddingRight: SPACING.sm },
  title: { flex: 1, paddingVertical: 9 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  subtitledContent: { paddingTop: 0 },
  footer: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.md },
});
