const refusalOf = ({ status, body: { code, field, params } }, seen) => ({
  status,
  code,
  field,
  params,
  seen,
});

/**
 * Stores the server's answers. The cache is written before an item is parked or removed, so a kill
 * in between only repeats a request whose outcome the server remembers.
 */
export async function storeOutcomes({ outbox, cache, kinds, loseCompany, want }, outcomes) {
  const own = outcomes.filter(({ status }) => status !== 403);
  await cache.amend(
    own.map(({ item: { kind, companyId, payload }, ...outcome }) => ({
      companyId,
      collection: kinds[kind].collection,
      id: kinds[kind].recordId(payload),
      change: (cached) => kinds[kind].settle(cached, outcome, payload),
    })),
  );

  const [sent, parked] = [[], []];
  for (const outcome of own) {
    const kind = kinds[outcome.item.kind];
    const refused = outcome.status >= 300;
    want(refused ? [kind.collection] : (kind.alsoChanges?.(outcome.item.payload) ?? []));
    // She may have discarded it meanwhile; its real outcome replaces that. A dismissed one stays gone.
    const item = outbox.find(outcome.item.slot);
    if (item?.id !== outcome.item.id) continue;
    if (refused) parked.push({ ...item, refusal: refusalOf(outcome, kind.versionIn?.(outcome)) });
    else sent.push(item);
  }
  await outbox.remove(sent);
  await outbox.save(parked);

  const revoked = outcomes.filter(({ status }) => status === 403).map(({ item }) => item.companyId);
  for (const companyId of new Set(revoked)) await loseCompany(companyId);
}
