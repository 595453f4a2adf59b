import type { IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import type { Category, ExpiryState } from '../types/domain';
import type { Status } from '../types/status';
import type { Accent } from './colors';

export const CATEGORY_APPEARANCE: Record<
  Category,
  { icon: IoniconsIconName; accent: Accent }
> = {
  General: { icon: 'globe-outline', accent: 'primary' },
  Business: { icon: 'briefcase', accent: 'blue' },
  Personal: { icon: 'person', accent: 'violet' },
  Development: { icon: 'code-slash', accent: 'indigo' },
  Portfolio: { icon: 'images', accent: 'violet' },
  Blog: { icon: 'newspaper', accent: 'cyan' },
  'E-commerce': { icon: 'cart', accent: 'pink' },
  Investment: { icon: 'trending-up', accent: 'primary' },
  Expired: { icon: 'archive', accent: 'neutral' },
  'For Sale': { icon: 'pricetag', accent: 'amber' },
};

export const EXPIRY_ACCENTS: Record<ExpiryState, Accent> = {
  active: 'neutral',
  expiringSoon: 'warning',
  expired: 'danger',
};

export const STATUS_ACCENTS: Record<Status, Accent> = {
  Online: 'primary',
  Slow: 'amber',
  Offline: 'danger',
  Unknown: 'neutral',
};
