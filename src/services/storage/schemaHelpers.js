import * as v from 'valibot';

export const defineNumber = (min, max) => v.pipe(v.number(), v.minValue(min), v.maxValue(max));

export const defineInteger = (min, max) => v.pipe(defineNumber(min, max), v.integer());

export const defineId = (catalog) => v.picklist(catalog.map((item) => item.id));

/** An object of { name: [schema, defaultValue] }, whose fields fall back to their defaults singly. */
export function defineSettings(fields) {
  const entries = Object.entries(fields).map(([name, [schema, defaultValue]]) => [
    name,
    v.fallback(schema, defaultValue),
  ]);
  const schema = v.object(Object.fromEntries(entries));
  return v.fallback(schema, () => v.parse(schema, {}));
}

/** A list that drops only its invalid items. */
export function defineList(itemSchema) {
  const items = v.array(v.fallback(v.nullable(itemSchema), null));
  return v.fallback(
    v.pipe(
      items,
      v.filterItems((item) => item !== null)
    ),
    () => []
  );
}
