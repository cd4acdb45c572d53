import { disk } from './disk';

/** Each write is atomic, as in the library's SQLite and file back ends. */
export default {
  async getItem(key) {
    if (key === disk.unreadableKey) throw new Error('Row too big to fit into CursorWindow');
    return disk.items.get(key) ?? null;
  },
  setItem: async (key, text) => disk.performWrite(() => disk.items.set(key, text)),
  multiRemove: async (keys) =>
    disk.performWrite(() => keys.forEach((key) => disk.items.delete(key))),
};
