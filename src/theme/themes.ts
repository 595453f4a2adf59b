import { createContext, useContext } from 'react';
import { darkPalette, lightPalette } from './colors';
import type { Accent, Palette } from './colors';

interface Theme {
  isDark: boolean;
  colors: Palette;
  /** Each accent blended into the surface. Opaque, so its contrast holds on any background. */
  tints: Record<Accent, string>;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightPalette,
  tints: {
    primary: '#EDF5F0',
    danger: '#F9EBEB',
    warning: '#FAF1ED',
    neutral: '#EFF0F1',
    indigo: '#EFEEFD',
    blue: '#EBEFFB',
    pink: '#F9EAF0',
    cyan: '#E9F2F5',
    violet: '#F3EDFD',
    amber: '#F9F2ED',
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: darkPalette,
  tints: {
    primary: '#1F362B',
    danger: '#3D2A2E',
    warning: '#3E2F26',
    neutral: '#343438',
    indigo: '#323441',
    blue: '#2F3642',
    pink: '#3E323C',
    cyan: '#293B41',
    violet: '#363442',
    amber: '#3E3523',
  },
};

export const ThemeContext = createContext<Theme>(lightTheme);

export const useTheme = (): Theme => useContext(ThemeContext);
