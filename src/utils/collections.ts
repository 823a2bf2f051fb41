/** Groups `items` by key, preserving their order. Hermes has no `Map.groupBy`. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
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
}

/** Maps each item's `id` to the item. */
export function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

/** Returns the value for `key`, or throws an error that names `entityName` and `key`. */
export function getRequiredValue<Key, Value>(
  map: ReadonlyMap<Key, Value>,
  key: Key,
  entityName: string,
): Value {
  const value = map.get(key);
  if (value === undefined) {
    throw new Error(`Unknown ${entityName} "${String(key)}"`);
  }
  return value;
}
