// A position counts the changes in one worker's feed. A cursor is a position with its stamp.
import { cursorOf, positionOf } from '../../rules/feed.js';
import { prepared, rowsWhere } from '../db/queries.js';

const findEnd = prepared((db, by) =>
  db.selectFrom('users').select(['changeCount as position', 'stamp']).where('id', '=', by.userId),
);

/** Where her feed ends: `{position, stamp, cursor}`. */
export async function feedEndOf(db, userId) {
  const [{ position, stamp }] = await findEnd(db, { userId });
  return { position, stamp, cursor: cursorOf(position, stamp) };
}

const stampAt = prepared((db, by) =>
  rowsWhere(db, 'changes', { userId: by.userId, position: by.next }).select('stampBefore'),
);

/**
 * Gives `known` if this server gave out the cursor and still holds what came after it, `expired` if
 * it can no longer tell, and `lost` if it has been restored from before that cursor.
 */
export async function judgeCursor(db, userId, end, cursor) {
  const position = positionOf(cursor);
  if (position >= end.position) return cursor === end.cursor ? 'known' : 'lost';
  const [row] = await stampAt(db, { userId, next: position + 1 });
  if (row?.stampBefore == null) return 'expired';
  return cursor === cursorOf(position, row.stampBefore) ? 'known' : 'lost';
}
