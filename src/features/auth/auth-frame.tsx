import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FormScrollView } from '@/components/form-scroll-view';
import { Column, Row } from '@/components/layout';
import { OfflineBanner } from '@/components/offline-banner';
import { SPACING } from '@/constants/theme';
import { useDocumentTitle } from '@/hooks/use-document-title';
import { useTheme } from '@/hooks/use-theme';

interface AuthFrameProps {
  title: string;
  /** A button at the start of the top row. */
  leading?: ReactNode;
  /** A control at the end of the top row. */
  trailing?: ReactNode;
  children: ReactNode;
}

export function AuthFrame({ title, leading, trailing, children }: AuthFrameProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  useDocumentTitle(title);
  return (
    <KeyboardAvoidingView
      testID="auth-frame"
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.frame, { backgroundColor: colors.background, paddingTop: insets.top }]}
    >
      <OfflineBanner />
      <FormScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.xxl }]}>
        <Row justify="space-between">
          <View>{leading}</View>
          {trailing}
        </Row>
        <Column gap="lg" justify="center" style={styles.body}>
          {children}
        </Column>
      </FormScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { flexGrow: 1, paddingTop: SPACING.md, paddingHorizontal: SPACING.xl },
  body: { flexGrow: 1, width: '100%', maxWidth: 400, alignSelf: 'center', paddingBottom: SPACING.xxxl },
});
