import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Accent } from '../../theme/colors';
import { radii, spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/themes';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { TextButton } from './TextButton';

interface Props {
  icon: IconName;
  accent: Accent;
  title?: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export const Banner: FC<Props> = ({ icon, accent, title, message, action }) => {
  const { tints } = useTheme();
  return (
    <View style={[styles.banner, { backgroundColor: tints[accent] }]}>
      <Icon name={icon} color={accent} />
      <View style={styles.content}>
        {title !== undefined && <AppText variant="bodyStrong">{title}</AppText>}
        {message !== undefined && (
          <AppText variant="secondary" color="textSecondary">
            {message}
          </AppText>
        )}
        {action && (
          <View style={styles.action}>
            <TextButton {...action} color={accent} />
          </View>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  content: { flex: 1, justifyContent: 'center', gap: 2 },
  action: { alignItems: 'flex-start', marginVertical: -spacing.sm },
});
