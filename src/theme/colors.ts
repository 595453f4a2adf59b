import type { Status } from '../types/status';

export type Accent =
  | 'primary'
  | 'danger'
  | 'warning'
  | 'neutral'
  | 'indigo'
  | 'blue'
  | 'pink'
  | 'cyan'
  | 'violet'
  | 'amber';

export interface Palette extends Record<Accent, string> {
  background: string;
  surface: string;
  surfaceVariant: string;
  border: string;
  backdrop: string;
  text: string;
  textSecondary: string;
  textTertiary: string;
  onPrimary: string;
  headerStart: string;
  headerEnd: string;
  /** Solid fills, which carry `onFill` text in both themes, as the header does. */
  dangerFill: string;
  editFill: string;
  renewFill: string;
  onFill: string;
  switchOn: string;
  chartBar: string;
}

export type ColorName = keyof Palette;

const sharedColors = {
  dangerFill: '#DC2626',
  editFill: '#4F46E5',
  renewFill: '#15803D',
  onFill: '#FFFFFF',
  switchOn: '#22C55E',
};

export const lightPalette: Palette = {
  ...sharedColors,
  background: '#F9FAFB',
  surface: '#FFFFFF',
  surfaceVariant: '#F3F4F6',
  border: '#E5E7EB',
  backdrop: '#00000080',
  text: '#111827',
  textSecondary: '#4B5563',
  textTertiary: '#6B7280',
  primary: '#15803D',
  onPrimary: '#FFFFFF',
  headerStart: '#14532D',
  headerEnd: '#15803D',
  chartBar: '#86DFA7',
  danger: '#B91C1C',
  warning: '#C2410C',
  neutral: '#4B5563',
  indigo: '#4F46E5',
  blue: '#1D4ED8',
  pink: '#BE185D',
  cyan: '#0E7490',
  violet: '#7C3AED',
  amber: '#B45309',
};

export const darkPalette: Palette = {
  ...sharedColors,
  background: '#000000',
  surface: '#1F1F23',
  surfaceVariant: '#2D2D30',
  border: '#3A3A3D',
  backdrop: '#000000A6',
  text: '#FFFFFF',
  textSecondary: '#B4B4BC',
  textTertiary: '#A1A1AA',
  primary: '#22C55E',
  onPrimary: '#052E16',
  headerStart: '#052E16',
  headerEnd: '#14532D',
  chartBar: '#21733F',
  danger: '#F87171',
  warning: '#FB923C',
  neutral: '#B4B4BC',
  indigo: '#A5B4FC',
  blue: '#93C5FD',
  pink: '#F9A8D4',
  cyan: '#67E8F9',
  violet: '#C4B5FD',
  amber: '#FBBF24',
};

export const STATUS_COLORS: Record<Status, string> = {
  Online: '#22C55E',
  Slow: '#F59E0B',
  Offline: '#EF4444',
  Unknown: '#9CA3AF',
};
