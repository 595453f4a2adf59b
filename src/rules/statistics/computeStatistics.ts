import type { Domain, IsoDate } from '../../types/domain';
import type { DomainFilter, Segment } from '../../types/list';
import { sumCosts } from '../costTotals';
import type { CostTotal } from '../costTotals';
import { EXPIRY_STATE_LABELS } from '../expiry';
import { filterDomains } from '../list/filterDomains';
import { countByCategory } from '../list/segments';
import { computeBudget } from './budget';
import { rankRegistrars, rankTags } from './rankings';
import type { Ranking } from './rankings';
import { computeTimeline } from './timeline';
import type { CostSegment, Timeline } from './timeline';

export interface Statistics {
  summary: Record<
    'total' | 'expiringSoon' | 'expired' | 'autoRenew' | 'whoisPrivacy',
    Segment
  >;
  timeline: Timeline;
  budget: CostSegment[];
  withoutCost: Segment;
  costs: CostTotal[];
  registrars: Ranking;
  categories: Ranking;
  tags: Ranking;
}

export const computeStatistics = (
  domains: Domain[],
  today: IsoDate,
): Statistics => {
  const createSegment = (label: string, filter: DomainFilter): Segment => ({
    label,
    filter,
    count: filterDomains(domains, filter, today).length,
  });
  return {
    summary: {
      total: createSegment('Total', {}),
      expiringSoon: createSegment(EXPIRY_STATE_LABELS.expiringSoon, {
        expiryState: 'expiringSoon',
      }),
      expired: createSegment(EXPIRY_STATE_LABELS.expired, {
        expiryState: 'expired',
      }),
      autoRenew: createSegment('Auto-renew', { autoRenew: true }),
      whoisPrivacy: createSegment('WHOIS privacy', { whoisPrivacy: true }),
    },
    timeline: computeTimeline(domains, today),
    budget: computeBudget(domains, today),
    withoutCost: createSegment('No cost', { hasNoCost: true }),
    costs: sumCosts(domains),
    registrars: rankRegistrars(domains),
    categories: { top: countByCategory(domains) },
    tags: rankTags(domains),
  };
};
