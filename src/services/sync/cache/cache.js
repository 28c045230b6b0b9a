import {
  COLLECTIONS,
  digestOf,
  positionOf,
  sortKeyOf,
  unpackPart,
} from '../../../../rules/feed.js';
import { editOf } from './listEdit.js';

const recordName = ({ companyId, collection }, id) => `${companyId}/${collection}/${id}`;

/** The server's last copy of her lists. It is never edited ahead of the server, and never goes back. */
export function createCache({ lists, membershipsRecord, cursor }) {
  let memberships;
  // For records that an outcome gave, the position from which the feed may overwrite them.
  const newerThanFeed = new Map();

  const isOfKnownCompany = ({ companyId }) => memberships?.some((it) => it.companyId === companyId);
  const everyList = () =>
    COLLECTIONS.flatMap((collection) =>
      (memberships ?? []).map(({ companyId }) => lists.get({ companyId, collection })),
    );

  /** Runs `work` with a function from a list's name to its edit, then writes each changed list once. */
  async function editing(work) {
    const edits = new Map();
    work((name) => {
      const list = lists.get(name);
      if (!edits.has(list)) edits.set(list, editOf(list));
      return edits.get(list);
    });
    for (const edit of edits.values()) await edit.saveTo(lists);
  }

  function takePart(edit, { collection, after = '', until = null, records = [] }, set) {
    const sent = new Set(records.map(({ id }) => id));
    for (const held of edit.records()) {
      const key = sortKeyOf(collection, held);
      if (!sent.has(held.id) && key > after && (until === null || key <= until)) set(held.id);
    }
    records.forEach((record) => set(record.id, record));
    // Otherwise the list went stale while this part was on its way, and starts over.
    if (edit.progress().after === after)
      edit.setProgress({ after: until, ...(until === null && { isKnown: true }) });
  }

  return {
    memberships: () => memberships,
    isOfKnownCompany,
    list: lists.get,

    async load() {
      [memberships] = await Promise.all([membershipsRecord.load(), lists.load()]);
    },

    async setMemberships(next) {
      if (JSON.stringify(next) === JSON.stringify(memberships)) return;
      for (const list of lists.all())
        if (!next.some(({ companyId }) => companyId === list.companyId)) await lists.drop(list);
      await membershipsRecord.saveOrRemove(next);
      // Last, or a retry after a failure above would find nothing left to do.
      memberships = next;
    },

    /** The lists that are still to be fetched, most needed first. */
    toFill: () =>
      everyList()
        .filter(({ progress }) => progress.after !== null)
        .map(({ companyId, collection, progress }) => ({
          companyId,
          collection,
          after: progress.after,
        })),

    /** Takes in a reply of the feed. Taking it twice is harmless. */
    takeReply({
      reset,
      head: latest,
      cursor: reached,
      from,
      stale = [],
      changes = [],
      days = [],
      parts = [],
      digests,
    }) {
      for (const [name, position] of newerThanFeed)
        if (reset || position <= positionOf(latest)) newerThanFeed.delete(name);

      return editing((edited) => {
        const setterFor = (list) => (id, record) =>
          newerThanFeed.has(recordName(list, id)) || edited(list).set(id, record);
        const startOver = (list) => edited(list).setProgress({ after: '', from });

        everyList()
          .filter(({ progress }) => reset || progress.from !== from)
          .forEach(startOver);
        stale.filter(isOfKnownCompany).forEach(startOver);
        for (const { records = [], gone = [], ...list } of changes.filter(isOfKnownCompany)) {
          const set = setterFor(list);
          gone.forEach((id) => set(id));
          records.forEach((record) => set(record.id, record));
        }
        for (const { companyId, day } of days.filter(isOfKnownCompany))
          edited({ companyId, collection: 'jobs' }).setProgress({ knownDay: day });
        for (const part of parts.filter(isOfKnownCompany).map(unpackPart))
          takePart(edited(part), part, setterFor(part));

        if (!digests || reached < positionOf(latest) || newerThanFeed.size > 0) return;
        for (const list of everyList().filter((it) => edited(it).progress().after === null)) {
          if (digestOf(edited(list).records()) !== digests[list.companyId]?.[list.collection])
            startOver(list);
        }
      });
    },

    /**
     * Takes in what the server answered to writes, each `{companyId, collection, id, parentId?,
     * position, settle}`. `settle` gets the cached record and whether the outcome is ahead of the
     * feed, and gives what should be cached. Otherwise a fetched record is newer, and stays.
     */
    async takeOutcomes(outcomes) {
      await cursor.note(outcomes.map(({ position }) => position));
      await editing((edited) => {
        for (const outcome of outcomes.filter(isOfKnownCompany)) {
          const { collection, id, position, settle } = outcome;
          const list = edited(outcome);
          const { after } = list.progress();
          const isUnfetched = after !== null && sortKeyOf(collection, outcome) > after;
          const isAhead = cursor.isAhead(position);
          if (!isAhead && !isUnfetched) continue;
          if (list.set(id, settle(list.get(id), isAhead)) && isAhead)
            newerThanFeed.set(recordName(outcome, id), positionOf(position));
        }
      });
    },
  };
}
