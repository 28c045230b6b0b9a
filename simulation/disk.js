const NEVER = new Promise(() => {});

/** A phone's AsyncStorage and keychain. They outlive the app, fill up, and can kill it in mid-write. */
export function createDisk(timeline) {
  const disk = {
    data: new Map(),
    secrets: new Map(),
    space: 'free',
    failingReads: 0,
    killAt: null,
    writes: 0,
  };

  /** What one run of the app sees. Once that run is dead, nothing returns. */
  disk.mount = (run) => {
    async function write(apply, { grows } = {}) {
      await timeline.sleep(1);
      const fatal = run.alive && disk.killAt?.write === disk.writes && disk.killAt;
      if (fatal?.before) run.kill();
      if (!run.alive) return NEVER;
      disk.writes += 1;
      const refused = grows && disk.space !== 'free';
      if (!refused) apply();
      if (!grows && disk.space === 'tight') disk.space = 'free';
      if (fatal) run.kill();
      if (!run.alive) return NEVER;
      if (refused) throw new Error('disk full');
    }
    async function read(look) {
      if (!run.alive) return NEVER;
      if (disk.failingReads > 0 && (disk.failingReads -= 1) === 0)
        throw new Error('disk unreadable');
      return look();
    }
    const setItem = (key, value) => write(() => disk.data.set(key, value), { grows: true });
    const removeItem = (key) => write(() => disk.data.delete(key));
    // Neither atomic nor in order, as on iOS.
    const each = (one) => async (entries) => {
      for (const entry of entries.toReversed()) await one(entry);
    };

    return {
      storage: {
        setItem,
        removeItem,
        multiSet: each((pair) => setItem(...pair)),
        multiRemove: each(removeItem),
        getItem: (key) => read(() => disk.data.get(key) ?? null),
        getAllKeys: () => read(() => [...disk.data.keys()].sort()),
        multiGet: (keys) => read(() => keys.map((key) => [key, disk.data.get(key) ?? null])),
      },
      keychain: {
        get: (name) => read(() => disk.secrets.get(name) ?? null),
        set: (name, value) => write(() => disk.secrets.set(name, value)),
        remove: (name) => write(() => disk.secrets.delete(name)),
        clear: () => write(() => disk.secrets.clear()),
      },
    };
  };
  return disk;
}
