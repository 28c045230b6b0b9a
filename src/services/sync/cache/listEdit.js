/** A list's next state, in the making. Records that did not change stay the same objects, so their cards are not drawn again. */
export function editOf(list) {
  const touched = [];
  let { records, progress } = list;

  return {
    get: (id) => records.get(id),
    records: () => [...records.values()],
    progress: () => progress,

    /** Without a `record`, removes it. Tells whether that changed anything. */
    set(id, record) {
      const old = records.get(id);
      if (old === record || JSON.stringify(old) === JSON.stringify(record)) return false;
      if (records === list.records) records = new Map(records);
      if (record) records.set(id, record);
      else records.delete(id);
      touched.push(...[old, record].filter(Boolean));
      return true;
    },

    setProgress(changes) {
      if (Object.keys(changes).some((name) => changes[name] !== progress[name]))
        progress = { ...progress, ...changes };
    },

    async saveTo(store) {
      if (records !== list.records || progress !== list.progress)
        await store.put({ ...list, records, progress }, touched);
    },
  };
}
