/** The phones' reports of a restore that the office has not acknowledged, oldest first. */
export async function openReports(db, companyId) {
  const rows = await db
    .selectFrom('restore_reports')
    .select(['id', 'userId', 'createdAt', 'details'])
    .where('companyId', '=', companyId)
    .where('acknowledgedAt', 'is', null)
    .orderBy('createdAt')
    .execute();
  return rows.map(({ details, ...report }) => ({ ...report, ...JSON.parse(details) }));
}
