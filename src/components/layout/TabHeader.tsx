import type { FC, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme/layout';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/spacing';
import { AppText } from '../ui/AppText';

interface Props {
  title: string;
  summary: string;
  /** Buttons shown opposite the title. */
  children?: ReactNode;
}

export const TabHeader: FC<Props> = ({ title, summary, children }) => (
  <View style={styles.header}>
    <View style={[layout.splitRow, styles.titleRow]}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <View style={layout.row}>{children}</View>
    </View>
    <AppText color="textSecondary">{summary}</AppText>
  </View>
);

const styles = StyleSheet.create({
  header: { marginTop: -spacing.sm },
  titleRow: { minHeight: MIN_TOUCH_SIZE, alignContent: 'center' },
});
