export function createFakeKeyValueStorage() {
  const storage = {
    items: new Map<string, string>(),
    /** While set, every call rejects with it. */
    error: null as Error | null,
    getItem: async (name: string) => getItems().get(name) ?? null,
    setItem: async (name: string, value: string) => void getItems().set(name, value),
    removeItem: async (name: string) => void getItems().delete(name),
  };

  function getItems(): Map<string, string> {
    if (storage.error) throw storage.error;
    return storage.items;
  }

  return storage;
}
