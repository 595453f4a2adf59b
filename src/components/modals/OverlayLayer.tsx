import { useEffect, useMemo } from 'react';
import type { FC, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { TRANSITION_DURATION_MS } from '../../theme/animations';
import { layout } from '../../theme/layout';
import { useTheme } from '../../theme/themes';
import { useAndroidBack } from '../../utils/useAndroidBack';
import { CurrentOverlayContext } from './overlayContext';

interface Props {
  id: string;
  isOpen: boolean;
  isTopmost: boolean;
  onClose: (id: string) => void;
  /** Called when the closing animation has ended. */
  onClosed: (id: string) => void;
  children: ReactNode;
}

const TRANSITION = {
  duration: TRANSITION_DURATION_MS,
  easing: Easing.out(Easing.cubic),
};

/** The backdrop, transition and dismissal that sheets and dialogs share. */
export const OverlayLayer: FC<Props> = ({
  id,
  isOpen,
  isTopmost,
  onClose,
  onClosed,
  children,
}) => {
  const { colors } = useTheme();
  const visibility = useSharedValue(0);
  const overlay = useMemo(
    () => ({ visibility, closeOverlay: () => onClose(id) }),
    [id, onClose, visibility],
  );
  const backdropStyle = useAnimatedStyle(() => ({ opacity: visibility.get() }));

  useAndroidBack(isTopmost, overlay.closeOverlay);

  useEffect(() => {
    visibility.set(withTiming(isOpen ? 1 : 0, TRANSITION));
    if (isOpen) {
      return undefined;
    }
    const timer = setTimeout(() => onClosed(id), TRANSITION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [id, isOpen, onClosed, visibility]);

  return (
    <View
      aria-hidden={!isTopmost}
      onAccessibilityEscape={overlay.closeOverlay}
      style={[StyleSheet.absoluteFill, styles.layer, !isOpen && styles.closing]}
    >
      <Animated.View
        aria-hidden
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: colors.backdrop },
          backdropStyle,
        ]}
      >
        <Pressable
          testID="backdrop"
          tabIndex={-1}
          onPress={overlay.closeOverlay}
          style={layout.fill}
        />
      </Animated.View>
      <CurrentOverlayContext value={overlay}>{children}</CurrentOverlayContext>
    </View>
  );
};

const styles = StyleSheet.create({
  layer: { overflow: 'hidden' },
  closing: { pointerEvents: 'none' },
});
