import type { DomainFields } from '../types/domain';

/** The CSV export's header, in column order. Import messages use the same labels. */
export const FIELD_LABELS: Record<keyof DomainFields, string> = {
  name: 'Domain name',
  registrar: 'Registrar',
  registrationDate: 'Registration date',
  expiryDate: 'Expiry date',
  renewalCost: 'Cost',
  currency: 'Currency',
  category: 'Category',
  tags: 'Tags',
  notes: 'Notes',
  autoRenew: 'Auto-renew',
  whoisPrivacy: 'WHOIS privacy',
  willRenew: 'Plan to renew',
  statusCheckEnabled: 'Check website',
};

export const FIELDS = Object.keys(FIELD_LABELS) as (keyof DomainFields)[];

export const REQUIRED_FIELDS = ['name', 'expiryDate'] as const;

export const isRequiredField = (
  field: PropertyKey,
): field is (typeof REQUIRED_FIELDS)[number] =>
  REQUIRED_FIELDS.some(requiredField => requiredField === field);

/** The fields that are not listed are required, or default to a setting. */
export const DEFAULT_FIELDS: Omit<
  DomainFields,
  'name' | 'expiryDate' | 'currency'
> = {
  registrar: null,
  registrationDate: null,
  renewalCost: null,
  category: 'General',
  tags: [],
  notes: '',
  autoRenew: false,
  whoisPrivacy: false,
  willRenew: true,
  statusCheckEnabled: true,
};
