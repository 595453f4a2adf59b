import type { Domain, IsoDate } from '../../types/domain';
import type { DateRange, DomainFilter } from '../../types/list';
import type { StatusResults } from '../../types/status';
import { getExpiryStateRange } from '../expiry';
import { getStatus } from '../status';

type Predicate = (domain: Domain) => boolean;

export const getRegistrarKey = (registrar: string | null): string | null =>
  registrar?.toLowerCase() ?? null;

const createExpiryPredicate =
  ({ start, end }: DateRange): Predicate =>
  domain =>
    domain.expiryDate >= start && domain.expiryDate <= end;

const createIdPredicate = (domainIds: string[]): Predicate => {
  const idSet = new Set(domainIds);
  return domain => idSet.has(domain.id);
};

const createRegistrarPredicate = (registrar: string | null): Predicate => {
  const key = getRegistrarKey(registrar);
  return domain => getRegistrarKey(domain.registrar) === key;
};

/** Returns `domains` itself if `filter` has no criteria. */
export const filterDomains = (
  domains: Domain[],
  filter: DomainFilter,
  today: IsoDate,
  results: StatusResults = {},
): Domain[] => {
  const {
    subset,
    expiryState,
    expiryRange,
    status,
    category,
    registrar,
    tag,
    currency,
  } = filter;
  const predicates: (Predicate | undefined)[] = [
    subset && createIdPredicate(subset.domainIds),
    expiryState &&
      createExpiryPredicate(getExpiryStateRange(expiryState, today)),
    expiryRange && createExpiryPredicate(expiryRange),
    status && (domain => getStatus(results[domain.id]) === status),
    category && (domain => domain.category === category),
    registrar === undefined ? undefined : createRegistrarPredicate(registrar),
    tag === undefined ? undefined : domain => domain.tags.includes(tag),
    currency === undefined ? undefined : domain => domain.currency === currency,
    filter.autoRenew && (domain => domain.autoRenew),
    filter.whoisPrivacy && (domain => domain.whoisPrivacy),
    filter.willRenew && (domain => domain.willRenew),
    filter.hasNoCost && (domain => domain.renewalCost === null),
  ];
  return predicates.reduce(
    (matches, predicate) => (predicate ? matches.filter(predicate) : matches),
    domains,
  );
};
