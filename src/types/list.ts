import type { Category, ExpiryState, IsoDate } from './domain';
import type { Status } from './status';

/** Both ends are inclusive. */
export interface DateRange {
  start: IsoDate;
  end: IsoDate;
}

/** A domain is shown if it meets every criterion that is set. */
export interface DomainFilter {
  expiryState?: ExpiryState;
  status?: Status;
  category?: Category;
  /** Compared without case. Null matches domains that have no registrar. */
  registrar?: string | null;
  tag?: string;
  currency?: string;
  autoRenew?: true;
  whoisPrivacy?: true;
  willRenew?: true;
  hasNoCost?: true;
  expiryRange?: DateRange & { label: string };
  subset?: { label: string; domainIds: string[] };
}

export type SortField = 'expiryDate' | 'name' | 'registrar' | 'cost' | 'status';

export type SortDirection = 'ascending' | 'descending';

export interface DomainSort {
  field: SortField;
  direction: SortDirection;
}

/** A labelled number of domains, with the filter that lists exactly those. */
export interface Segment {
  label: string;
  count: number;
  filter: DomainFilter;
}
