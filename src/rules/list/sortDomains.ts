import deburr from 'lodash/deburr';
import type { Domain } from '../../types/domain';
import type { DomainSort, SortField } from '../../types/list';
import { STATUSES } from '../../types/status';
import type { StatusResults } from '../../types/status';
import { groupByKey } from '../../utils/groupByKey';
import { isAscii } from '../../utils/isAscii';
import { getStatus } from '../status';
import { getRegistrarKey } from './filterDomains';

type SortKey = string | number;

/** Null marks a missing value. */
const SORT_KEY_GETTERS: Record<
  Exclude<SortField, 'name'>,
  (domain: Domain, results: StatusResults) => SortKey | null
> = {
  expiryDate: domain => domain.expiryDate,
  registrar: domain => getRegistrarKey(domain.registrar),
  cost: domain => domain.renewalCost,
  status: (domain, results) => {
    const status = getStatus(results[domain.id]);
    return status === 'Unknown' ? null : STATUSES.indexOf(status);
  },
};

/** An accented letter sorts beside its base letter. The suffix keeps the keys distinct. */
const getNameKey = (name: string): string =>
  isAscii(name) ? name : `${deburr(name)} ${name}`;

export const sortByName = (domains: Domain[]): Domain[] =>
  domains
    .map(domain => ({ domain, key: getNameKey(domain.name) }))
    .sort((first, second) => (first.key < second.key ? -1 : 1))
    .map(entry => entry.domain);

/**
 * `domainsByName` must come from `sortByName`. Ties then stay in name order, and
 * only the distinct keys need sorting. Missing values come last in both directions.
 */
export const sortDomains = (
  domainsByName: Domain[],
  { field, direction }: DomainSort,
  results: StatusResults,
): Domain[] => {
  const sign = direction === 'ascending' ? 1 : -1;
  if (field === 'name') {
    return sign > 0 ? domainsByName : domainsByName.slice().reverse();
  }
  const getSortKey = SORT_KEY_GETTERS[field];
  const groups = groupByKey(domainsByName, domain =>
    getSortKey(domain, results),
  );
  const sortedKeys = [...groups.keys()]
    .filter(key => key !== null)
    .sort((first, second) => (first < second ? -sign : sign));
  return [...sortedKeys, null].flatMap(key => groups.get(key) ?? []);
};
