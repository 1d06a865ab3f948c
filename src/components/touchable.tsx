import { type ReactNode, useState } from 'react';
import { Animated, Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { animateValue } from '@/lib/animation';
import { getSpaceKeyProps } from './space-key-props';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every pressable control. */
export function Touchable({ style, role = 'button', ...props }: TouchableProps): ReactNode {
  const [scale] = useState(() => new Animated.Value(1));
  return (
    <AnimatedPressable
      role={role}
      onPressIn={() => animateValue(scale, 0.97)}
      onPressOut={() => animateValue(scale, 1)}
      style={[style, { transform: [{ scale }] }]}
      {...getSpaceKeyProps(role)}
      {...props}
    />
  );
}
