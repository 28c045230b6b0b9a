import buildSerializer from 'fast-json-stringify';
import { AUDIENCES } from './resources/audiences.js';
import { entriesFor } from './resources/index.js';

const ROUTES = new Map(
  Object.keys(AUDIENCES)
    .flatMap(entriesFor)
    .filter(({ method }) => method === 'GET')
    .map((route) => [route.path, route]),
);

const serializers = new Map();

export const READ_ROUTE = { module: import.meta.url, name: 'readRoute' };

/** The readers' task for a GET: its reply as JSON. */
export async function readRoute({ routePath, ...context }) {
  const { handle, reply } = ROUTES.get(routePath);
  if (!serializers.has(routePath)) serializers.set(routePath, buildSerializer(reply));
  return serializers.get(routePath)(await handle(context));
}
