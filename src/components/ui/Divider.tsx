import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/themes';

export const Divider: FC = () => {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.border }]} />;
};

const styles = StyleSheet.create({
  divider: { height: StyleSheet.hairlineWidth },
});
