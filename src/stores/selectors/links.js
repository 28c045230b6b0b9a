const scheduleOn = (day) => ['Tabs', { screen: 'Schedule', params: { day } }];

/** A teammate's note is shown on her own job at that property that day. */
function jobOf(record, { jobs }) {
  const isThere = (job) => job.propertyId === record.propertyId && job.day === record.day;
  return jobs.byId.get(record.jobId) ?? jobs.rows.find(isThere);
}

/** The route and params that show a message's record, or the nearest place once that is gone. */
export function routeOf({ screen, collection, recordId, day }, lists) {
  if (screen) return [screen];
  if (collection === 'tickets') return ['Ticket', { ticketId: recordId }];
  if (collection === 'invoices') return ['Invoice', { invoiceId: recordId }];
  const record = lists[collection]?.byId.get(recordId);
  const job = lists.jobs.byId.get(recordId) ?? (record && jobOf(record, lists));
  if (job) return ['Job', { jobId: job.id }];
  return collection === 'extras' ? ['Tabs', { screen: 'Invoices' }] : scheduleOn(day);
}
