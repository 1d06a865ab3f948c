import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from './layout';

const MIN_FIELD_WIDTH = 200;

/** Puts two fields side by side when both fit, and one above the other otherwise. */
export function FieldPair({ children: [firstField, secondField] }: { children: [ReactNode, ReactNode] }): ReactNode {
  return (
    <Row wrap gap="md" align="flex-start">
      <View style={styles.field}>{firstField}</View>
      <View style={styles.field}>{secondField}</View>
    </Row>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, flexBasis: MIN_FIELD_WIDTH } });
