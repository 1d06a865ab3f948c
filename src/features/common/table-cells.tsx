import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/layout';
import { Text } from '@/components/text';

/** The text of a cell that has no value. */
export const EMPTY_CELL_TEXT = '–';

/** One column of a table row; `flex` is its share of the row's width. */
export function Cell({ flex, children }: { flex: number; children: ReactNode }): ReactNode {
  return (
    <Column gap="none" align="flex-start" style={[styles.cell, { flex }]}>
      {children}
    </Column>
  );
}

/** A cell of secondary text. */
export function TextCell({ flex, text }: { flex: number; text: string | null }): ReactNode {
  return (
    <Cell flex={flex}>
      <Text color="textSecondary">{text ?? EMPTY_CELL_TEXT}</Text>
    </Cell>
  );
}

export function HeaderCell({ flex, label }: { flex: number; label: string }): ReactNode {
  return (
    <Cell flex={flex}>
      <Text variant="eyebrow" color="textSecondary" numberOfLines={1}>
        {label}
      </Text>
    </Cell>
  );
}

const styles = StyleSheet.create({ cell: { minWidth: 0 } });
