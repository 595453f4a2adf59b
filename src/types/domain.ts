/** A calendar day as `YYYY-MM-DD`. Values compare correctly as strings. */
export type IsoDate = string;

/** An instant in ISO 8601 format. */
export type IsoDateTime = string;

export const CATEGORIES = [
  'General',
  'Business',
  'Personal',
  'Development',
  'Portfolio',
  'Blog',
  'E-commerce',
  'Investment',
  'Expired',
  'For Sale',
] as const;

export type Category = (typeof CATEGORIES)[number];

export type ExpiryState = 'active' | 'expiringSoon' | 'expired';

/** The part of a domain record that the user edits. */
export interface DomainFields {
  name: string;
  registrar: string | null;
  registrationDate: IsoDate | null;
  expiryDate: IsoDate;
  renewalCost: number | null;
  currency: string;
  category: Category;
  tags: string[];
  notes: string;
  autoRenew: boolean;
  whoisPrivacy: boolean;
  willRenew: boolean;
  statusCheckEnabled: boolean;
}

export interface Domain extends DomainFields {
  id: string;
  createdAt: IsoDateTime;
  updatedAt: IsoDateTime;
}
