import {
  COLLECTIONS,
  digestOf,
  positionOf,
  sortKeyOf,
  unpackPart,
} from '../../../../rules/feed.js';
import { draftOf } from './draft.js';

const recordName = ({ companyId, collection }, id) => `${companyId}/${collection}/${id}`;

/** The server's last copy of her lists. It is never edited ahead of the server, and never goes back. */
export function createCache({ lists, membershipsRecord, cursor }) {
  let memberships;
  // For records that an outcome gave, the position from which the feed may overwrite them.
  const newerThanFeed = new Map();

  const isHers = ({ companyId }) => memberships?.some((it) => it.companyId === companyId);
  const everyList = () =>
    COLLECTIONS.flatMap((collection) =>
      (memberships ?? []).map(({ companyId }) => lists.get({ companyId, collection })),
    );

  /** Runs `edit` with a function from a list's name to its draft, then writes each changed list once. */
  async function editing(edit) {
    const drafts = new Map();
    edit((name) => {
      const list = lists.get(name);
      if (!drafts.has(list)) drafts.set(list, draftOf(list));
      return drafts.get(list);
    });
    for (const draft of drafts.values()) await draft.saveTo(lists);
  }

  function takePart(draft, { collection, after = '', until = null, records = [] }, set) {
    const sent = new Set(records.map(({ id }) => id));
    for (const held of draft.records()) {
      const key = sortKeyOf(collection, held);
      if (!sent.has(held.id) && key > after && (until === null || key <= until)) set(held.id);
    }
    records.forEach((record) => set(record.id, record));
    // Otherwise the list went stale while this part was on its way, and starts over.
    if (draft.progress().after === after)
      draft.setProgress({ after: until, ...(until === null && { isKnown: true }) });
  }

  return {
    memberships: () => memberships,
    isHers,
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
      head,
      cursor: reached,
      from,
      stale = [],
      changes = [],
      days = [],
      parts = [],
      digests,
    }) {
      for (const [name, position] of newerThanFeed)
        if (reset || position <= positionOf(head)) newerThanFeed.delete(name);

      return editing((draft) => {
        const setterFor = (list) => (id, record) =>
          newerThanFeed.has(recordName(list, id)) || draft(list).set(id, record);
        const startOver = (list) => draft(list).setProgress({ after: '', from });

        everyList()
          .filter(({ progress }) => reset || progress.from !== from)
          .forEach(startOver);
        stale.filter(isHers).forEach(startOver);
        for (const { records = [], gone = [], ...list } of changes.filter(isHers)) {
          const set = setterFor(list);
          gone.forEach((id) => set(id));
          records.forEach((record) => set(record.id, record));
        }
        for (const { companyId, day } of days.filter(isHers))
          draft({ companyId, collection: 'jobs' }).setProgress({ knownDay: day });
        for (const part of parts.filter(isHers).map(unpackPart))
          takePart(draft(part), part, setterFor(part));

        if (!digests || reached < positionOf(head) || newerThanFeed.size > 0) return;
        for (const list of everyList().filter((it) => draft(it).progress().after === null)) {
          if (digestOf(draft(list).records()) !== digests[list.companyId]?.[list.collection])
            startOver(list);
        }
      });
    },

    /**
     * Takes in what the server answered to writes, each `{companyId, collection, id, parentId?,
     * position, settle}`. `settle` gets the cached record, and gives what should be cached. Where
     * the feed has already told of that position, its word stands.
     */
    async takeOutcomes(outcomes) {
      await cursor.note(outcomes.map(({ position }) => position));
      await editing((draft) => {
        for (const outcome of outcomes.filter(isHers)) {
          const { collection, id, position, settle } = outcome;
          const list = draft(outcome);
          const { after } = list.progress();
          const isUnfetched = after !== null && sortKeyOf(collection, outcome) > after;
          const isAhead = cursor.isAhead(position);
          if (!isAhead && !isUnfetched) continue;
          if (list.set(id, settle(list.get(id))) && isAhead)
            newerThanFeed.set(recordName(outcome, id), positionOf(position));
        }
      });
    },
  };
}
