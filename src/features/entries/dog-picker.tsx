import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { DogOption } from '@/api/generated';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { RADII, SPACING } from '@/constants/theme';
import { DogAvatar } from '@/features/common/dog-avatar';
import { useFormat } from '@/hooks/use-format';
import { useTheme } from '@/hooks/use-theme';

interface DogPickerProps {
  dogs: Pick<DogOption, 'id' | 'name' | 'photoUrl' | 'sizeCategory' | 'heightCm'>[];
  value: string;
  onChange: (dogId: string) => void;
}

export function DogPicker({ dogs, value, onChange }: DogPickerProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { colors, shadows } = useTheme();
  const selectedStyle = { backgroundColor: colors.primaryContainer, borderColor: colors.primary };
  const unselectedStyle = { backgroundColor: colors.surface, borderColor: colors.surface, boxShadow: shadows.card };

  return (
    <Row wrap align="stretch" role="radiogroup" aria-label={t('sport.dog')}>
      {dogs.map((dog) => (
        <Touchable
          key={dog.id}
          role="radio"
          aria-label={dog.name}
          aria-checked={dog.id === value}
          onPress={() => onChange(dog.id)}
          style={[styles.card, dog.id === value ? selectedStyle : unselectedStyle]}
        >
          <DogAvatar name={dog.name} photoUrl={dog.photoUrl} size={40} />
          <Column fill gap="none">
            <Text variant="bodyStrong" numberOfLines={1}>
              {dog.name}
            </Text>
            <Text variant="caption" numberOfLines={1}>
              {t('entries.form.sizeAndHeight', { size: dog.sizeCategory, height: format.number(dog.heightCm) })}
            </Text>
          </Column>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexBasis: 150,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: 10,
    borderRadius: RADII.lg,
    borderWidth: 2,
  },
});
