import { useMemo, useState } from 'react';
import { dependentsOf } from '../services/sync/outbox/dependents';
import { entryOf } from '../stores/selectors/entries';
import { useSyncStore } from '../stores/syncStore';
import { attempt, writeAbout } from './attempt';
import { rearrangeLists } from './view/useArrangement';

/** The other writes, and the number of photos, that go when those in these `slots` do. */
function lossesOf(slots) {
  const state = useSyncStore.getState();
  const all = state.items
    .filter(({ slot }) => slots.includes(slot))
    .map((item) => dependentsOf(item, state));
  const items = new Set(all.flatMap((it) => it.items).filter(({ slot }) => !slots.includes(slot)));
  return {
    entries: [...items].map((item) => entryOf(item, state.lists)),
    photoCount: all.flatMap((it) => it.photos).length,
  };
}

/** Runs a change by which she takes a row out of a list, and then lets the list close the gap. */
const removeRow = (change) => attempt(change).then(rearrangeLists);

/** "Got it" names the version that she read, so that a later change is still news. */
const dismissNotice = ({ restore, slots, change, companyId, title, when }) =>
  removeRow(async ({ engine }) => {
    if (restore) return engine.dismissRestore();
    if (change) {
      const seen = { id: change.id, updatedAt: change.updatedAt };
      await engine.enqueue(writeAbout({ companyId, title, start: when }, 'noticeSeen', seen));
    }
    await engine.dismiss(slots);
  });

/**
 * What she can do to a write in the outbox, or to a notice. One that needs a dialog sets `dialog`,
 * for OutboxDialog. `actions` never changes, so cards can be memoised.
 */
export default function useOutboxActions() {
  const [dialog, setDialog] = useState();
  const actions = useMemo(() => {
    const ask = (question) => setDialog({ ...question, onClose: () => setDialog(undefined) });
    function askIfMoreGoes(name, slots, onConfirm) {
      const losses = lossesOf(slots);
      if (losses.entries.length + losses.photoCount === 0) return onConfirm();
      ask({ name, losses, onConfirm });
    }
    const edit = (slot, text) => attempt(({ engine }) => engine.edit(slot, text));
    const undoWith = (run, { slot }) =>
      askIfMoreGoes('undo', [slot], () => run(({ engine }) => engine.undo(slot)));
    return {
      /** On a job's card, which stays. */
      undoAnswer: (entry) => undoWith(attempt, entry),
      undo: (entry) => undoWith(removeRow, entry),
      retry: ({ slot }) => attempt(({ engine }) => engine.retry(slot)),
      edit: (entry) => ask({ name: 'edit', entry, onConfirm: (text) => edit(entry.slot, text) }),
      sendAgain: ({ slot }) => edit(slot),
      discard: ({ slot }) =>
        ask({
          name: 'discard',
          losses: lossesOf([slot]),
          onConfirm: () => removeRow(({ engine }) => engine.discard(slot)),
        }),
      dismiss: (notice) => askIfMoreGoes('dismiss', notice.slots, () => dismissNotice(notice)),
    };
  }, []);
  return { actions, dialog };
}
