import { form, required, text } from './fields.js';

export const EDIT_WINDOW_MS = 15 * 60_000;

/** A note's text, and a ticket comment's. */
export const noteForm = form({ text: required(text({ max: 1000 })) });

/**
 * The 15 minutes run between her two taps, on her own clock, however late either is sent. A clock
 * that is set far back does not open them again.
 */
export const canChangeNote = (note, { userId, now }) =>
  note.authorId === userId && Math.abs(now - Date.parse(note.tappedAt)) <= EDIT_WINDOW_MS;
