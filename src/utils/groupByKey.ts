/**
 * Groups `items` in first-seen order. Unlike lodash's `groupBy`, keys keep their
 * type, and user text such as "constructor" cannot match an inherited property.
 */
export const groupByKey = <Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> => {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
};
