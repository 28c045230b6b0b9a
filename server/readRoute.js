import buildSerializer from 'fast-json-stringify';
import { memoized } from './memoized.js';
import { AUDIENCES } from './resources/audiences.js';
import { entriesFor } from './resources/index.js';

const ROUTES = new Map(
  Object.keys(AUDIENCES)
    .flatMap(entriesFor)
    .filter(({ method }) => method === 'GET')
    .map((route) => [route.path, route]),
);

const serializerOf = memoized((routePath) => buildSerializer(ROUTES.get(routePath).reply));

export const READ_ROUTE = { module: import.meta.url, name: 'readRoute' };

/** The readers' task for a GET: its reply as JSON. */
export const readRoute = async ({ routePath, ...context }) =>
  serializerOf(routePath)(await ROUTES.get(routePath).handle(context));
