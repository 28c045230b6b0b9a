import { useMemo, useState } from 'react';
import { attempt } from './attempt';

/** What she can do to a write in the outbox. One that needs a dialog sets `dialog`, for OutboxDialog. */
export default function useOutboxActions() {
  const [dialog, setDialog] = useState();
  const actions = useMemo(() => {
    const ask = (name, entry, onConfirm) =>
      setDialog({ name, entry, onConfirm, onClose: () => setDialog(undefined) });
    return {
      undo: ({ slot }) => attempt(({ engine }) => engine.undo(slot)),
      edit: (entry) =>
        ask('edit', entry, (text) => attempt(({ engine }) => engine.edit(entry.slot, text))),
      discard: (entry) =>
        ask('discard', entry, () => attempt(({ engine }) => engine.discard(entry.slot))),
      dismiss: ({ slots }) => attempt(({ engine }) => engine.dismiss(slots)),
    };
  }, []);
  return { actions, dialog };
}
