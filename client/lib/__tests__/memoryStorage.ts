/** AsyncStorage in memory. `capacity` is in characters, as a browser counts it. */
export function memoryStorage(capacity = Infinity) {
  const entries = new Map<string, string>();
  const sizeWithout = (key) =>
    [...entries].reduce((size, [name, value]) => size + (name === key ? 0 : value.length), 0);
  return {
    entries,
    getItem: async (key) => entries.get(key) ?? null,
    async setItem(key, value) {
      if (capacity < Infinity && sizeWithout(key) + value.length > capacity) {
        throw new Error("The store is full.");
      }
      entries.set(key, value);
    },
    removeItem: async (key) => void entries.delete(key),
    getAllKeys: async () => [...entries.keys()],
    multiGet: async (keys) => keys.map((key) => [key, entries.get(key) ?? null] as const),
  };
}
