import type { FC } from 'react';
import { Pressable } from 'react-native-gesture-handler';
import type { PressableProps } from 'react-native-gesture-handler';

interface Props extends PressableProps {
  /** What a screen reader announces. */
  label: string;
}

/** For use in a swipeable row, where React Native's own Pressable conflicts with the gesture. */
export const RowPressable: FC<Props> = ({ label, ...pressableProps }) => (
  <Pressable
    {...pressableProps}
    role="button"
    // Gesture Handler 3.5 does not map `aria-*` props to their native names.
    accessibilityLabel={label}
    // TalkBack presses at (0, 0), which that version rejects as out of bounds without a hit slop.
    hitSlop={1}
  />
);
