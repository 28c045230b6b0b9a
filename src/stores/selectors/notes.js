const unreadByRows = new WeakMap();

// A note that an older release cached has no `readAt` at all, and is not marked.
const isUnread = ({ authorId, readAt }) => authorId === null && readAt === null;

const isShownOn = (note, job) =>
  note.jobId === job.id ||
  (note.team && note.propertyId === job.propertyId && note.day === job.day);

/** The office's notes on a job's page that she has not opened. The second argument is its company's lists. */
export function unreadNotesOf(job, { notes: { rows } }) {
  if (!unreadByRows.has(rows)) unreadByRows.set(rows, rows.filter(isUnread));
  return unreadByRows.get(rows).filter((note) => isShownOn(note, job));
}
