import flatMap from 'lodash/flatMap';
import orderBy from 'lodash/orderBy';
import type { Domain } from '../../types/domain';
import type { Segment } from '../../types/list';
import { groupByKey } from '../../utils/groupByKey';
import { getRegistrarKey } from './filterDomains';

export const NO_REGISTRAR_LABEL = 'No registrar';

interface RegistrarGroup extends Segment {
  domains: Domain[];
}

const sortByCount = <Item extends Segment>(segments: Item[]): Item[] =>
  orderBy(
    segments,
    [segment => segment.count, segment => segment.label],
    ['desc', 'asc'],
  );

/** Spellings that differ only in case form one group, labelled with the first. */
export const groupByRegistrar = (domains: Domain[]): RegistrarGroup[] => {
  const groupsBySpelling = groupByKey(domains, domain => domain.registrar);
  const spellingsByKey = groupByKey(
    [...groupsBySpelling.keys()],
    getRegistrarKey,
  );
  return sortByCount(
    [...spellingsByKey.values()].map(spellings => {
      const [registrar] = spellings;
      const group = flatMap(
        spellings,
        spelling => groupsBySpelling.get(spelling) ?? [],
      );
      return {
        label: registrar ?? NO_REGISTRAR_LABEL,
        count: group.length,
        filter: { registrar },
        domains: group,
      };
    }),
  );
};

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
