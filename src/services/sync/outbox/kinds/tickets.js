import { noteForm } from '../../../../../rules/notes.js';
import { ticketForm, UNFINISHED } from '../../../../../rules/tickets.js';
import { commentOnTicket, markTicketDone, openTicket } from '../../../api/tickets.js';
import { adding, recordKey, succeeded } from './shared.js';

const eventBy = ({ userId, displayName }, event) => ({
  id: `${event.status}/${event.at}`,
  authorId: userId,
  authorName: displayName,
  ...event,
});

const withEvent = (known, author, event) => ({
  ...known,
  status: event.status ?? known.status,
  timeline: [...known.timeline, eventBy(author, event)],
});

const onTicket = {
  collection: 'tickets',
  recordId: ({ ticketId }) => ticketId,
  needs: ({ ticketId }) => recordKey('ticket', ticketId),
  settle(cached, outcome) {
    const given = succeeded(outcome) ? outcome.body : outcome.body.ticket;
    return given?.updatedAt > cached?.updatedAt ? given : cached;
  },
};

const hasComment = (known, { id }) => Boolean(known?.timeline.some((event) => event.id === id));

export const ticket = adding({
  type: 'ticket',
  collection: 'tickets',
  request: openTicket,
  textForm: ticketForm.pick(['description']),
  defaults: ({ at }, author) => ({
    status: 'open',
    timeline: [eventBy(author, { status: 'open', at })],
  }),
});

export const ticketComment = {
  ...onTicket,
  request: commentOnTicket,
  textForm: () => noteForm,
  isShownBy: hasComment,
  replay: (known, { id, text, at }, author) =>
    known && !hasComment(known, { id }) ? withEvent(known, author, { id, text, at }) : known,
};

/** `{ticketId, updatedAt?}`, with the version on her screen once the server has given one. */
export const ticketDone = {
  ...onTicket,
  request: markTicketDone,
  replaces: ['ticketDone'],
  isRepeat: (shown) => shown?.status === 'done',
  replay: (known, { at }, author) =>
    UNFINISHED.includes(known?.status) ? withEvent(known, author, { status: 'done', at }) : known,
};
