import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { RegisteredLicense } from '@/api/generated';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { DogAvatar } from '@/features/common/dog-avatar';

export function DogCell({ flex, license: { dog, handler } }: { flex: number; license: RegisteredLicense }): ReactNode {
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
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ cell: { minWidth: 0 } });
