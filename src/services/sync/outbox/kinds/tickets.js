import { noteForm } from '../../../../../rules/notes.js';
import { ticketForm, UNFINISHED } from '../../../../../rules/tickets.js';
import { adding, succeeded, tapOf } from './shared.js';

const eventOf = (item, event) => ({
  id: item.id,
  authorId: item.userId,
  authorName: item.membership.displayName,
  at: tapOf(item),
  ...event,
});

const withEvent = (known, item, event) => ({
  ...known,
  status: event.status ?? known.status,
  timeline: [...known.timeline, eventOf(item, event)],
});

const onTicket = {
  collection: 'tickets',
  recordId: ({ ticketId }) => ticketId,
  settle: (cached, outcome) =>
    succeeded(outcome) && outcome.body.updatedAt > cached?.updatedAt ? outcome.body : cached,
};

export const ticket = adding({
  collection: 'tickets',
  path: '/tickets',
  form: ticketForm,
  text: 'description',
  draft: (item) => ({ status: 'open', timeline: [eventOf(item, { status: 'open' })] }),
});

export const ticketComment = {
  ...onTicket,
  request: ({ ticketId, ...comment }, item) => ({
    method: 'POST',
    path: `/tickets/${ticketId}/comments`,
    body: { ...comment, at: tapOf(item) },
  }),
  textForm: () => noteForm,
  replay: (known, { id, text }, item) =>
    known && !known.timeline.some((event) => event.id === id)
      ? withEvent(known, item, { id, text })
      : known,
};

export const ticketDone = {
  ...onTicket,
  request: ({ ticketId }, item) => ({
    method: 'PATCH',
    path: `/tickets/${ticketId}`,
    body: { status: 'done', at: tapOf(item) },
  }),
  isRepeat: (shown) => shown?.status === 'done',
  replay: (known, _, item) =>
    UNFINISHED.includes(known?.status) ? withEvent(known, item, { status: 'done' }) : known,
};
