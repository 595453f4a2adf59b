import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Accent } from '../../theme/colors';
import { radii, spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/themes';
import { AppText } from './AppText';
import { Dot } from './Dot';

interface Props {
  label: string;
  accent: Accent;
  dotColor?: string;
}

export const Badge: FC<Props> = ({ label, accent, dotColor }) => {
  const { tints } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: tints[accent] }]}>
      {dotColor !== undefined && <Dot color={dotColor} />}
      <AppText variant="badge" color={accent}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.badge,
  },
});
