import type { Domain, IsoDate } from '../../types/domain';
import type { DomainFilter } from '../../types/list';
import { addDays, addYears } from '../../utils/isoDate';
import { filterDomains } from '../list/filterDomains';
import { createCostSegment } from './timeline';
import type { CostSegment } from './timeline';

/** What is due in three periods that all start today. */
export const computeBudget = (
  domains: Domain[],
  today: IsoDate,
): CostSegment[] =>
  [
    { label: 'Next 30 days', end: addDays(today, 30) },
    { label: 'Next 90 days', end: addDays(today, 90) },
    { label: 'Next 12 months', end: addYears(today, 1) },
  ].map(({ label, end }) => {
    const filter: DomainFilter = {
      expiryRange: { label, start: today, end },
      willRenew: true,
    };
    return createCostSegment(
      label,
      filter,
      filterDomains(domains, filter, today),
    );
  });
