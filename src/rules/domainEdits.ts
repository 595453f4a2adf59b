import union from 'lodash/union';
import without from 'lodash/without';
import type { Domain, DomainFields, IsoDate } from '../types/domain';
import { addYears } from '../utils/isoDate';
import { MAX_TAG_COUNT } from './domainSchema';

/** Returns the fields to change in `domain`. */
export type DomainEdit = (
  domain: Domain,
) => Partial<Omit<DomainFields, 'name'>>;

export const MAX_RENEWAL_YEAR_COUNT = 10;

/** Registrars extend from the old expiry, not from today. An undefined `renewalCost` keeps the cost. */
export const createRenewalEdit =
  (yearCount: number, renewalCost?: number | null): DomainEdit =>
  domain => ({
    expiryDate: addYears(domain.expiryDate, yearCount),
    renewalCost: renewalCost === undefined ? domain.renewalCost : renewalCost,
    // A renewed domain is no longer being left to expire, so its reminders resume.
    willRenew: true,
  });

export const exceedsTagLimit = (domain: Domain, addedTags: string[]): boolean =>
  union(domain.tags, addedTags).length > MAX_TAG_COUNT;

export const createAddTagsEdit =
  (tags: string[]): DomainEdit =>
  domain => ({ tags: union(domain.tags, tags).slice(0, MAX_TAG_COUNT) });

export const createRemoveTagEdit =
  (tag: string): DomainEdit =>
  domain => ({ tags: without(domain.tags, tag) });

/** Auto-renewal can fail, so these stay expired until the user confirms it. */
export const findUnconfirmedAutoRenewals = (
  domains: Domain[],
  today: IsoDate,
): Domain[] =>
  domains.filter(
    domain => domain.autoRenew && domain.willRenew && domain.expiryDate < today,
  );
