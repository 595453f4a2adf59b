import { StyleSheet, useWindowDimensions } from 'react-native';
import { spacing } from './spacing';

interface LayoutSize {
  /** Too narrow for decoration beside the text. */
  isNarrow: boolean;
  /** Too narrow for two pieces of text side by side. */
  isStacked: boolean;
  /** Too short for a tall fixed header. */
  isShort: boolean;
}

/** Classifies the window by its size relative to the system text size. */
export const useLayoutSize = (): LayoutSize => {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isNarrow: width / fontScale < 350,
    isStacked: width / fontScale < 290,
    isShort: height / fontScale < 620,
  };
};

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  /** Two items at opposite ends. The second moves to a new line if they do not fit. */
  splitRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  chipRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  /** Limits the line length on tablets. */
  readableWidth: { width: '100%', maxWidth: 680, alignSelf: 'center' },
});
