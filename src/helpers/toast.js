// Passing messages. They are shown one at a time, and each gets its whole turn.
import { create } from 'zustand';

const NEWS_MS = 5000;
const RESULT_MS = 3000;
const FAILURE_MS = 8000;

/**
 * `results` are those of her taps, newest first, and `news` is the office's. `dialogs` counts the
 * open dialogs, and `top` is where the banner of the screen in front lies.
 */
export const useToastStore = create(() => ({ results: [], dialogs: 0 }));

let lastId = 0;
const changeResults = (change) =>
  useToastStore.setState(({ results }) => ({ results: change(results) }));

/** The result of her own tap cannot wait. What it interrupts is shown again afterwards. */
function showResult(message) {
  const id = (lastId += 1);
  const onEnd = () => changeResults((results) => results.filter((it) => it.id !== id));
  changeResults((results) => [
    { ...message, id, onEnd },
    ...results.filter(({ text }) => text !== message.text),
  ]);
}

export const showMessage = (text) => showResult({ text, duration: RESULT_MS });

export const showFailure = (text) => showResult({ text, failed: true, duration: FAILURE_MS });

export const clearMessages = () => useToastStore.setState({ results: [], top: undefined });

/** Replaces the office's news, or with nothing takes it away. The same `id` keeps its turn. */
export function showNews(news) {
  if (news?.id === useToastStore.getState().news?.id) return;
  useToastStore.setState({ news: news && { ...news, duration: NEWS_MS } });
}

/** Keeps the office's news waiting while she is in a dialog, until the function that it gives is called. */
export function holdOfficeMessages() {
  const count = (by) => useToastStore.setState(({ dialogs }) => ({ dialogs: dialogs + by }));
  count(1);
  return () => count(-1);
}

export const placeToasts = (top) => useToastStore.setState({ top });

export const currentMessageOf = ({ results, news, dialogs }) =>
  results[0] ?? (dialogs === 0 ? news : undefined);
