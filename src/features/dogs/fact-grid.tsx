import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';

interface Fact {
  label: string;
  value: string | null | undefined;
  isFullWidth?: boolean;
}

/** Labelled values in two columns. A fact without a value is omitted. */
export function FactGrid({ facts }: { facts: Fact[] }): ReactNode {
  return (
    <Row wrap gap="md" align="flex-start">
      {facts
        .filter(({ value }) => value)
        .map(({ label, value, isFullWidth }) => (
          <Column key={label} gap="none" style={isFullWidth ? styles.fullWidth : styles.halfWidth}>
            <Text variant="caption">{label}</Text>
            <Text variant="bodyStrong" selectable>
              {value}
            </Text>
          </Column>
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({ fullWidth: { width: '100%' }, halfWidth: { width: '47%' } });
