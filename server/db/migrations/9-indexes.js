// So that no call walks a whole table, or all of a company's rows, for the few that it needs.
const INDEXES = {
  links: [['expiresAt']],
  sign_ins: [['expiresAt']],
  sessions: [['expiresAt']],
  guesses: [['expiresAt']],
  outcomes: [['expiresAt']],
  changes: [['expiresAt']],
};

export default async function indexes(tx) {
  for (const [table, lists] of Object.entries(INDEXES)) {
    for (const columns of lists) {
      await tx.schema
        .createIndex([table, ...columns].join('_'))
        .on(table)
        .columns(columns)
        .execute();
    }
  }
}
