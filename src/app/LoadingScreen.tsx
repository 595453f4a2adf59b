import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../components/ui/Logo';
import { Spinner } from '../components/ui/Spinner';
import { useTheme } from '../theme/themes';

/** Continues the native launch screen. */
export const LoadingScreen: FC = () => {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading your domains"
      style={[styles.screen, { backgroundColor: colors.background }]}
    >
      <Logo />
      <View style={styles.spinner}>
        <Spinner />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  spinner: { position: 'absolute', bottom: '25%' },
});
