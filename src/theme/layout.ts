import { StyleSheet } from 'react-native';
import { spacing } from './spacing';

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
