import * as feed from './feed/routes.js';
import { serve } from './http/routes.js';
import { AUDIENCES } from './resources/audiences.js';
import { RESOURCES } from './resources/index.js';
import { serveWrites } from './sync/routes.js';

const tableOf = (name) => [...RESOURCES, feed].flatMap((resource) => resource[name] ?? []);

/** Serves the feed, and every resource's routes and writes. */
export function serveApi(app) {
  for (const [name, audience] of Object.entries(AUDIENCES)) serve(app, audience, tableOf(name));
  serveWrites(app, AUDIENCES.user, tableOf('writes'));
}
