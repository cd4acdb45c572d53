/** Throws on an unknown id, so that a typo cannot become a silently empty result. */
export function getById(items, id) {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw new Error(`No item with id "${id}"`);
  return item;
}

export const removeById = (items, id) => items.filter((item) => item.id !== id);

export const updateById = (items, id, changes) =>
  items.map((item) => (item.id === id ? { ...item, ...changes } : item));

/** Replaces the item with the same id, or puts `item` first. */
export const upsertById = (items, item) =>
  items.some(({ id }) => id === item.id) ? updateById(items, item.id, item) : [item, ...items];
