import type { Domain } from '../../types/domain';
import type { Segment } from '../../types/list';
import { groupByRegistrar, countByTag } from '../list/segments';

export interface Ranking {
  top: Segment[];
  /** The domains of all lower-ranked segments, if there are any. */
  other?: Segment;
}

const TOP_REGISTRAR_COUNT = 8;
const TOP_TAG_COUNT = 10;

const createOtherSegment = (
  filterLabel: string,
  domains: Domain[],
): Segment | undefined =>
  domains.length === 0
    ? undefined
    : {
        label: 'Other',
        count: domains.length,
        filter: {
          subset: {
            label: filterLabel,
            domainIds: domains.map(domain => domain.id),
          },
        },
      };

export const rankRegistrars = (domains: Domain[]): Ranking => {
  const groups = groupByRegistrar(domains);
  const otherDomains = groups
    .slice(TOP_REGISTRAR_COUNT)
    .flatMap(group => group.domains);
  return {
    top: groups.slice(0, TOP_REGISTRAR_COUNT),
    other: createOtherSegment('Other registrars', otherDomains),
  };
};

export const rankTags = (domains: Domain[]): Ranking => {
  const top = countByTag(domains).slice(0, TOP_TAG_COUNT);
  const topTags = new Set(top.map(segment => segment.label));
  const isOtherTag = (tag: string): boolean => !topTags.has(tag);
  const otherDomains = domains.filter(domain => domain.tags.some(isOtherTag));
  return { top, other: createOtherSegment('Other tags', otherDomains) };
};
