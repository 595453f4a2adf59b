import type { Accent } from '../../theme/colors';

export const ENTRY_APPEARANCE: Record<
  'new' | 'duplicate' | 'invalid',
  { label: string; accent: Accent }
> = {
  new: { label: 'New', accent: 'primary' },
  duplicate: { label: 'Duplicate', accent: 'amber' },
  invalid: { label: 'Invalid', accent: 'danger' },
};
