import { useRef } from 'react';
import type { FC, ReactNode, RefObject } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { ScrollViewProps, StyleProp, ViewStyle } from 'react-native';
import { layout } from '../../theme/layout';
import { radii, spacing } from '../../theme/spacing';
import { useScrollToFocusedInput } from './useScrollToFocusedInput';

interface Props {
  scrollRef?: RefObject<ScrollView | null>;
  refreshControl?: ScrollViewProps['refreshControl'];
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A scrolling column that keeps the focused text input above the keyboard. */
export const ScrollContent: FC<Props> = ({
  scrollRef,
  refreshControl,
  style,
  children,
}) => {
  const ownScrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const ref = scrollRef ?? ownScrollRef;
  const scrollHandlers = useScrollToFocusedInput(ref, contentRef);

  return (
    <ScrollView
      {...scrollHandlers}
      ref={ref}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[layout.readableWidth, styles.content, style]}
      >
        {children}
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  // The rounded corners of the tab bar overlap the end of the content.
  content: {
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.lg,
    paddingBottom: radii.sheet + spacing.lg,
  },
});
