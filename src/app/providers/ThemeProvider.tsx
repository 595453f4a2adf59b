import type { FC, PropsWithChildren } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { darkTheme, lightTheme, ThemeContext } from '../../theme/themes';

export const ThemeProvider: FC<PropsWithChildren> = ({ children }) => {
  const isDark = useColorScheme() === 'dark';
  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
};
