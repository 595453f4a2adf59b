import type { Domain, ExpiryState, IsoDate } from '../../types/domain';
import type { DomainFilter, Segment } from '../../types/list';
import { sumCosts } from '../costTotals';
import type { CostTotal } from '../costTotals';
import { EXPIRY_STATE_LABELS, getExpiryStateRange } from '../expiry';
import { filterDomains } from '../list/filterDomains';
import { countByCategory } from '../list/segments';
import { computeBudget } from './budget';
import { listExpiryDays, sumRange } from './expiryDays';
import type { CostSegment } from './expiryDays';
import { rankRegistrars, rankTags } from './rankings';
import type { Ranking } from './rankings';
import { computeTimeline } from './timeline';
import type { Timeline } from './timeline';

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
  const days = listExpiryDays(domains);
  const createExpirySegment = (expiryState: ExpiryState): Segment => ({
    label: EXPIRY_STATE_LABELS[expiryState],
    filter: { expiryState },
    count: sumRange(days, getExpiryStateRange(expiryState, today)).count,
  });
  return {
    summary: {
      total: createSegment('Total', {}),
      expiringSoon: createExpirySegment('expiringSoon'),
      expired: createExpirySegment('expired'),
      autoRenew: createSegment('Auto-renew', { autoRenew: true }),
      whoisPrivacy: createSegment('WHOIS privacy', { whoisPrivacy: true }),
    },
    timeline: computeTimeline(days, today),
    budget: computeBudget(days, today),
    withoutCost: createSegment('No cost', { hasNoCost: true }),
    costs: sumCosts(domains),
    registrars: rankRegistrars(domains),
    categories: { top: countByCategory(domains) },
    tags: rankTags(domains),
  };
};
