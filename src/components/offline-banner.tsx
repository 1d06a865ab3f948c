import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/theme';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useTheme } from '@/hooks/use-theme';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    useIsOffline() && (
      <Row justify="center" role="status" style={[styles.banner, { backgroundColor: colors.warningContainer }]}>
        <Icon name="cloud-offline" size={16} color="warning" />
        <Text variant="captionStrong" color="warning" style={styles.message}>
          {t('common.offlineBanner')}
        </Text>
      </Row>
    )
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.lg, paddingVertical: 6 },
  message: { flexShrink: 1 },
});
