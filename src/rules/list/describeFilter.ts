import type { DomainFilter } from '../../types/list';
import { NO_REGISTRAR_LABEL } from './segments';

interface CriterionLabel {
  key: keyof DomainFilter;
  label: string;
}

/** Labels each criterion that is set, except `expiryState`, which has chips of its own. */
export const describeFilter = (filter: DomainFilter): CriterionLabel[] => {
  const labels: [keyof DomainFilter, string | undefined][] = [
    ['subset', filter.subset?.label],
    ['expiryRange', filter.expiryRange?.label],
    ['status', filter.status],
    ['category', filter.category && `Category: ${filter.category}`],
    [
      'registrar',
      filter.registrar === null ? NO_REGISTRAR_LABEL : filter.registrar,
    ],
    ['tag', filter.tag && `Tag: ${filter.tag}`],
    ['currency', filter.currency],
    ['autoRenew', filter.autoRenew && 'Auto-renew'],
    ['whoisPrivacy', filter.whoisPrivacy && 'WHOIS privacy'],
    ['willRenew', filter.willRenew && 'Plan to renew'],
    ['hasNoCost', filter.hasNoCost && 'No cost'],
  ];
  return labels.flatMap(([key, label]) => (label ? [{ key, label }] : []));
};
