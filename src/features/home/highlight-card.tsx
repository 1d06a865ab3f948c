import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { useTheme } from '@/hooks/use-theme';

interface HighlightCardProps {
  eyebrow: string;
  title: string;
  detail?: string;
  actionLabel: string;
  onPress: () => void;
}

/** The role's most urgent task, in the primary colour. */
export function HighlightCard({ eyebrow, title, detail, actionLabel, onPress }: HighlightCardProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Card onPress={onPress} style={{ backgroundColor: colors.primary }}>
      <Column gap="xs">
        <Text variant="eyebrow" color="onPrimary">
          {eyebrow}
        </Text>
        <Text variant="largeTitle" color="onPrimary">
          {title}
        </Text>
        {!!detail && <Text color="onPrimary">{detail}</Text>}
      </Column>
      <Row>
        <Text variant="bodyStrong" color="onPrimary" style={styles.fill}>
          {actionLabel}
        </Text>
        <Icon name="arrow-forward-circle" size={30} color="onPrimary" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
