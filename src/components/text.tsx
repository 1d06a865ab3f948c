import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { type ColorName, FONTS } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof styles;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', color, align, style, ...props }: TextProps): ReactNode {
  const { colors } = useTheme();
  const defaultColor = variant === 'eyebrow' ? 'primary' : variant === 'caption' ? 'textSecondary' : 'textPrimary';
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      style={[styles[variant], { color: colors[color ?? defaultColor], textAlign: align }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  display: { fontFamily: FONTS.title, fontSize: 44, lineHeight: 52 },
  largeTitle: { fontFamily: FONTS.title, fontSize: 30, lineHeight: 36 },
  title: { fontFamily: FONTS.title, fontSize: 24, lineHeight: 29 },
  heading: { fontFamily: FONTS.title, fontSize: 20, lineHeight: 26 },
  headline: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONTS.bold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16 },
  eyebrow: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16, letterSpacing: 1, textTransform: 'uppercase' },
});
