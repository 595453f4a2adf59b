export const indexById = <Item extends { id: string }>(
  items: Item[],
): Map<string, Item> => {
  const itemsById = new Map<string, Item>();
  items.forEach(item => itemsById.set(item.id, item));
  return itemsById;
};
