const EXPIRING_TABLES = ['links', 'sign_ins', 'sessions', 'guesses', 'outcomes', 'changes'];

export async function deleteExpired(db, now) {
  for (const table of EXPIRING_TABLES) {
    await db.write((tx) => tx.deleteFrom(table).where('expiresAt', '<', now).execute());
  }
}
