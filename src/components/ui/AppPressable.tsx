import type { FC, ReactNode } from 'react';
import { Pressable } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { PRESS_DURATION_MS } from '../../theme/animations';

interface Props extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** What a screen reader announces. */
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export const AppPressable: FC<Props> = ({
  label,
  onPress,
  disabled,
  style,
  ...pressableProps
}) => {
  const pressProgress = useSharedValue(0);
  const feedbackStyle = useAnimatedStyle(() => ({
    opacity: disabled ? 0.45 : 1 - 0.3 * pressProgress.get(),
    transform: [{ scale: 1 - 0.02 * pressProgress.get() }],
  }));
  const animatePress = (target: number): void =>
    pressProgress.set(withTiming(target, { duration: PRESS_DURATION_MS }));

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      onPressIn={() => animatePress(1)}
      onPressOut={() => animatePress(0)}
      style={[style, feedbackStyle]}
    />
  );
};
