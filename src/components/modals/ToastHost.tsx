import type { FC } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import type { ToastConfig } from 'react-native-toast-message';
import { TRANSITION_DURATION_MS } from '../../theme/animations';
import { ToastCard } from './ToastCard';

// Clears the tab bar and a screen's bottom bar.
const BOTTOM_OFFSET = 88;

const TOAST_CONFIG: ToastConfig = {
  app: ({ props, isVisible, hide }) => (
    <ToastCard {...props} isVisible={isVisible} onHide={hide} />
  ),
};

export const ToastHost: FC = () => {
  const insets = useSafeAreaInsets();
  const duration = useReducedMotion() ? 0 : TRANSITION_DURATION_MS;
  return (
    // The library's own `avoidKeyboard` does nothing on Android, and covers the bottom bar on iOS.
    <KeyboardAvoidingView
      behavior="padding"
      style={[StyleSheet.absoluteFill, styles.layer]}
    >
      <View style={styles.layer}>
        <Toast
          config={TOAST_CONFIG}
          type="app"
          position="bottom"
          bottomOffset={insets.bottom + BOTTOM_OFFSET}
          avoidKeyboard={false}
          animationConfig={{ type: 'timing', duration }}
        />
      </View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: 'box-none' },
});
