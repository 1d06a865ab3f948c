import { openSettings } from 'expo-linking';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/avatar';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { RADII } from '@/constants/theme';
import { useAction } from '@/features/common/use-action';
import { useTheme } from '@/hooks/use-theme';
import { pickPhoto, type PhotoPickResult } from './pick-photo';

const PHOTO_SIZE = 88;

interface PhotoFieldProps {
  /** The photo's URI, or an empty string. */
  value: string;
  onChange: (uri: string) => void;
  error: string | undefined;
}

export function PhotoField({ value, onChange, error }: PhotoFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [pickStatus, setPickStatus] = useState<PhotoPickResult['status']>();
  const picking = useAction(async () => {
    const result = await pickPhoto();
    setPickStatus(result.status);
    if (result.status === 'picked') onChange(result.uri);
  });
  const errorMessage = pickStatus === 'unreadable' ? t('problems.PHOTO_UNREADABLE') : error;

  return (
    <Column>
      <Row gap="lg">
        {value ? (
          <Avatar name="" imageUri={value} size={PHOTO_SIZE} />
        ) : (
          <View style={[styles.placeholder, { backgroundColor: colors.surfaceMuted, borderColor: colors.inputBorder }]}>
            <Icon name="paw" size={34} color="inputBorder" />
          </View>
        )}
        <Column fill gap="none" align="flex-start">
          <Button
            label={t(value ? 'dogs.photo.change' : 'dogs.photo.add')}
            icon="image-outline"
            variant="tonal"
            size="small"
            isLoading={picking.isRunning}
            onPress={picking.run}
          />
          {value !== '' && (
            <Button label={t('dogs.photo.remove')} variant="quiet" size="small" onPress={() => onChange('')} />
          )}
        </Column>
      </Row>
      {pickStatus === 'denied' && (
        <Callout
          message={t('dogs.photo.denied')}
          action={{ label: t('dogs.photo.openSettings'), onPress: openSettings }}
        />
      )}
      {!!errorMessage && <Callout tone="danger" message={errorMessage} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    width: PHOTO_SIZE,
    height: PHOTO_SIZE,
    borderRadius: RADII.full,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
