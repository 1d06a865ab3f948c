import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { RegisteredLicense } from '@/api/generated';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { DogAvatar } from '@/features/common/dog-avatar';

/** One column of a table row; `flex` is its share of the row's width. */
export function Cell({ flex, children }: { flex: number; children: ReactNode }): ReactNode {
  return (
    <Column gap="none" align="flex-start" style={[styles.cell, { flex }]}>
      {children}
    </Column>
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

export function DogCell({
  flex,
  license: { dog, handler },
  detail,
}: {
  flex: number;
  license: RegisteredLicense;
  detail?: string;
}): ReactNode {
  return (
    <Row gap="md" style={[styles.cell, { flex }]}>
      <DogAvatar name={dog.name} photoUrl={dog.photoUrl} size={40} />
      <Column fill gap="none">
        <Text variant="bodyStrong" numberOfLines={1}>
          {dog.name}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {handler.name}
        </Text>
        {!!detail && (
          <Text variant="caption" numberOfLines={2}>
            {detail}
          </Text>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ cell: { minWidth: 0 } });
