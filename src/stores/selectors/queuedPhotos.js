const LIST_OF_PARENT = {
  job: 'jobs',
  incident: 'incidents',
  ticket: 'tickets',
  supply: 'supplyLines',
  extra: 'extras',
};

/** The `[title, when]` of the job or ticket that a photo was taken for. */
function labelOf({ companyId, parentType, parentId }, { items, lists }) {
  const own = lists[companyId];
  const parent = own?.[LIST_OF_PARENT[parentType]].byId.get(parentId);
  const job = own?.jobs.byId.get(parent?.jobId ?? parentId);
  if (job) return [job.propertyName, job.start];
  return items.find(({ payload }) => payload?.id === parentId)?.label ?? [parent?.title];
}

/** The photo queue, as one group for each record that photos belong to. */
export function photoGroupsOf({ items, lists, photos }) {
  return [...new Set(photos.map(({ parentId }) => parentId))].map((parentId) => {
    const own = photos.filter((photo) => photo.parentId === parentId);
    const [{ companyId, parentType }] = own;
    const [title, when] = labelOf(own[0], { items, lists });
    return { parentId, companyId, parentType, title, when, photos: own };
  });
}
