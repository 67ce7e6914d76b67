/**
 * Returns a lookup table for one of the server's enums. A newer server may send a value that this
 * release does not know, and the table maps every such value to the `unknown` entry.
 */
export function createEnumTable<Key extends string, Value>({
  unknown,
  ...entries
}: Record<Key | 'unknown', Value>): Record<Key, Value> {
  return new Proxy(entries as Record<Key, Value>, {
    get: (table, key) => (key in table ? Reflect.get(table, key) : unknown),
  });
}
