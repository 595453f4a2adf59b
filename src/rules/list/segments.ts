import orderBy from 'lodash/orderBy';
import type { Domain } from '../../types/domain';
import type { Segment } from '../../types/list';
import { groupByKey } from '../../utils/groupByKey';
import { getRegistrarKey } from './filterDomains';

export const NO_REGISTRAR_LABEL = 'No registrar';

const sortByCount = (segments: Segment[]): Segment[] =>
  orderBy(segments, ['count', 'label'], ['desc', 'asc']);

/** Spellings that differ only in case form one segment, labelled with the first. */
export const countByRegistrar = (domains: Domain[]): Segment[] =>
  sortByCount(
    [
      ...groupByKey(domains, domain =>
        getRegistrarKey(domain.registrar),
      ).values(),
    ].map(group => {
      const { registrar } = group[0];
      return {
        label: registrar ?? NO_REGISTRAR_LABEL,
        count: group.length,
        filter: { registrar },
      };
    }),
  );

export const countByCategory = (domains: Domain[]): Segment[] =>
  sortByCount(
    [...groupByKey(domains, domain => domain.category)].map(
      ([category, group]) => ({
        label: category,
        count: group.length,
        filter: { category },
      }),
    ),
  );

export const countByTag = (domains: Domain[]): Segment[] => {
  const counts = new Map<string, number>();
  const countTag = (tag: string): void => {
    counts.set(tag, (counts.get(tag) ?? 0) + 1);
  };
  domains.forEach(domain => domain.tags.forEach(countTag));
  return sortByCount(
    [...counts].map(([tag, count]) => ({ label: tag, count, filter: { tag } })),
  );
};
