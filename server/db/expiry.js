export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;

const EXPIRING_TABLES = ['links', 'sign_ins', 'sessions', 'guesses', 'outcomes', 'changes'];

export const later = (instant, ms) => new Date(Date.parse(instant) + ms).toISOString();

export async function deleteExpired(db, now) {
  for (const table of EXPIRING_TABLES) {
    await db.write((tx) => tx.deleteFrom(table).where('expiresAt', '<', now).execute());
  }
}
