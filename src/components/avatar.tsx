import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, TONES } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { Text } from './text';

const AVATAR_TONES = ['warning', 'primary', 'success', 'info'] as const;

interface AvatarProps {
  name: string;
  imageUri?: string | null;
  size?: number;
}

/** Shows the image, or the initial of `name` on a tint derived from the name. */
export function Avatar({ name, imageUri, size = 44 }: AvatarProps): ReactNode {
  const { colors } = useTheme();
  const [initial = ''] = name;
  const tone = TONES[AVATAR_TONES[(name.charCodeAt(0) + name.length) % AVATAR_TONES.length] ?? 'primary'];
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor: colors[tone.background] }]}>
      <Text
        variant="heading"
        color={tone.foreground}
        maxFontSizeMultiplier={1}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
      >
        {initial.toUpperCase()}
      </Text>
      {!!imageUri && (
        <Image
          source={{ uri: imageUri }}
          recyclingKey={imageUri}
          alt=""
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { borderRadius: RADII.full, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
