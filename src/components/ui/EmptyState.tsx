import type { FC, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/spacing';
import { AppText } from './AppText';

interface Props {
  illustration: ReactNode;
  title: string;
  message: string;
  /** The actions. */
  children?: ReactNode;
}

export const EmptyState: FC<Props> = ({
  illustration,
  title,
  message,
  children,
}) => (
  <View style={styles.container}>
    <View style={styles.illustration}>{illustration}</View>
    <AppText role="heading" variant="figure" align="center">
      {title}
    </AppText>
    <AppText color="textSecondary" align="center" style={styles.message}>
      {message}
    </AppText>
    {children}
  </View>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
  },
  illustration: { alignItems: 'center', marginBottom: spacing.sm },
  message: { marginBottom: spacing.sm },
});
