import type { FC, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme/layout';
import { shadows } from '../../theme/shadows';
import { radii, spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/themes';
import { AppText } from './AppText';

interface Props {
  title?: string;
  /** `note` and `accessory` are shown opposite the title. */
  note?: string;
  accessory?: ReactNode;
  children: ReactNode;
}

export const Card: FC<Props> = ({ title, note, accessory, children }) => {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      {title !== undefined && (
        <View style={layout.splitRow}>
          <AppText role="heading" variant="cardTitle">
            {title}
          </AppText>
          {note !== undefined && (
            <AppText variant="secondary" color="textSecondary">
              {note}
            </AppText>
          )}
          {accessory}
        </View>
      )}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    boxShadow: shadows.card,
  },
});
