import { hash } from 'node:crypto';
import buildSerializer from 'fast-json-stringify';
import { AUDIENCES } from './resources/audiences.js';
import { RESOURCES } from './resources/index.js';

const ROUTES = new Map(
  RESOURCES.flatMap((resource) => Object.keys(AUDIENCES).flatMap((name) => resource[name] ?? []))
    .filter(({ method }) => method === 'GET')
    .map((route) => [route.path, route]),
);

const serializers = new Map();

export const READ_ROUTE = { module: import.meta.url, name: 'readRoute' };

/**
 * The readers' task for a GET: its reply as JSON bytes. They are tagged by their content, so that no
 * late commit can hide behind an unchanged tag.
 */
export async function readRoute({ routePath, ...context }) {
  const { handle, reply } = ROUTES.get(routePath);
  if (!serializers.has(routePath)) serializers.set(routePath, buildSerializer(reply));
  const bytes = new TextEncoder().encode(serializers.get(routePath)(await handle(context)));
  return { bytes, etag: `"${hash('sha1', bytes, 'base64url')}"` };
}
