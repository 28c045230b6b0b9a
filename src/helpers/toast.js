// Passing messages. They are shown one at a time, and each gets its whole turn.
import { create } from 'zustand';

const OFFICE_MS = 5000;
const RESULT_MS = 3000;
const FAILURE_MS = 8000;

/** `queue` holds the messages still to be read, and `dialogs` counts the open dialogs. */
export const useToastStore = create(() => ({ queue: [], dialogs: 0 }));

let lastId = 0;
const changeQueue = (change) => useToastStore.setState(({ queue }) => ({ queue: change(queue) }));

/** The result of her own tap cannot wait. What it interrupts is shown again afterwards. */
function showAtOnce(message) {
  changeQueue((queue) => [
    { ...message, id: (lastId += 1) },
    ...queue.filter(({ text, link }) => link || text !== message.text),
  ]);
}

export const showMessage = (text) => showAtOnce({ text, duration: RESULT_MS });

export const showFailure = (text) => showAtOnce({ text, failed: true, duration: FAILURE_MS });

/** Something that the office did. `link` names the record that a tap opens. */
export const queueOfficeMessage = ({ title, text, link }) =>
  changeQueue((queue) => [...queue, { title, text, link, duration: OFFICE_MS, id: (lastId += 1) }]);

export const endMessage = (id) => changeQueue((queue) => queue.filter((it) => it.id !== id));

export const clearMessages = () => changeQueue(() => []);

/** Keeps the office's messages off a dialog's buttons, until the function that it gives is called. */
export function holdOfficeMessages() {
  const count = (by) => useToastStore.setState(({ dialogs }) => ({ dialogs: dialogs + by }));
  count(1);
  return () => count(-1);
}

export const currentMessageOf = ({ queue, dialogs }) =>
  queue.find(({ link }) => !link || dialogs === 0);
