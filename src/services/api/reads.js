import { POLL_HOLD_MS } from '../../../rules/protocol.js';

const withQuery = (path, values) => {
  const given = Object.entries(values).filter(([, value]) => value !== undefined);
  return given.length > 0 ? `${path}?${given.map((pair) => pair.join('=')).join('&')}` : path;
};

/** A read that changes nothing, to learn whether the server can be reached. */
export const probe = (request) => request({ path: '/health' });

/** One window of a list. With the `etag` of the copy in hand, an unchanged one is a 304. */
export const fetchList = (request, { path, companyId, from, to, etag }) =>
  request({
    path: withQuery(path, { from, to }),
    companyId,
    headers: etag ? { 'If-None-Match': etag } : {},
  });

export const fetchChanges = (request, { after, hold }) =>
  request({
    path: withQuery('/me/changes', { after, wait: hold ? undefined : 0 }),
    holdMs: hold ? POLL_HOLD_MS : 0,
  });

export const fetchAccess = (request, { id, companyId }) =>
  request({ path: `/jobs/${id}/access`, companyId });
