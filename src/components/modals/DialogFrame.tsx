import type { FC, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/themes';
import { useCurrentOverlay } from './overlayContext';

interface Props {
  label: string;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

export const DialogFrame: FC<Props> = ({ label, footer, children }) => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { visibility } = useCurrentOverlay();
  const transitionStyle = useAnimatedStyle(() => ({
    opacity: visibility.get(),
    transform: [{ scale: 0.94 + 0.06 * visibility.get() }],
  }));

  return (
    <View
      style={[
        styles.container,
        { marginTop: insets.top, marginBottom: insets.bottom },
      ]}
    >
      <Animated.View
        role="alertdialog"
        aria-label={label}
        style={[
          styles.dialog,
          { backgroundColor: colors.surface, borderColor: colors.border },
          transitionStyle,
        ]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer}
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxl,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 380,
    gap: spacing.xl,
    padding: spacing.xl,
    borderWidth: 1,
    borderRadius: radii.sheet,
  },
  content: { alignItems: 'center', gap: spacing.md },
});
