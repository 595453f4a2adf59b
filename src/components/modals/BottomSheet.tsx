import type { FC, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { layout } from '../../theme/layout';
import { radii, spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/themes';
import { ScrollContent } from '../layout/ScrollContent';
import { useBottomPadding } from '../layout/useBottomPadding';
import { useCurrentOverlay } from './overlayContext';
import { SheetHeader } from './SheetHeader';

interface Props {
  title: string;
  subtitle?: string;
  /** Replaces the close button. */
  headerAction?: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** Set it if the content is a virtualised list, which scrolls itself and has no height of its own. */
  listRowCount?: number;
  children: ReactNode;
}

const DISMISS_DISTANCE = 100;
const DISMISS_VELOCITY = 800;
// Estimates that keep the sheet of a short list from filling the screen.
const LIST_BASE_HEIGHT = 360;
const LIST_ROW_HEIGHT = 58;

/** Show it with `openOverlay`. */
export const BottomSheet: FC<Props> = ({
  title,
  subtitle,
  headerAction,
  footer,
  listRowCount,
  children,
}) => {
  const { colors } = useTheme();
  const { height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const { closeOverlay, visibility } = useCurrentOverlay();

  const dragOffset = useSharedValue(0);
  const dragGesture = usePanGesture({
    activeOffsetY: 8,
    onUpdate: event => {
      dragOffset.set(Math.max(0, event.translationY));
    },
    onDeactivate: event => {
      if (
        event.translationY > DISMISS_DISTANCE ||
        event.velocityY > DISMISS_VELOCITY
      ) {
        scheduleOnRN(closeOverlay);
      } else {
        dragOffset.set(withTiming(0));
      }
    },
  });
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: (1 - visibility.get()) * height + dragOffset.get() },
    ],
  }));

  const hasList = listRowCount !== undefined;
  const listStyle = hasList && {
    height: (LIST_BASE_HEIGHT + listRowCount * LIST_ROW_HEIGHT) * fontScale,
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.container,
        {
          paddingTop: insets.top + spacing.md,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <Animated.View
        role="dialog"
        aria-label={title}
        style={[
          layout.readableWidth,
          styles.sheet,
          listStyle,
          { backgroundColor: colors.surface, paddingBottom },
          positionStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <SheetHeader
              title={title}
              subtitle={subtitle}
              action={headerAction}
              onClose={closeOverlay}
            />
          </View>
        </GestureDetector>
        {hasList ? (
          <View style={[layout.fill, styles.content]}>{children}</View>
        ) : (
          <ScrollContent style={styles.content}>{children}</ScrollContent>
        )}
        {footer !== undefined && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xs,
  },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.md,
  },
});
