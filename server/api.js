import { changesRoute } from './feed/routes.js';
import { serve } from './http/routes.js';
import { AUDIENCES } from './resources/audiences.js';
import { entriesFor } from './resources/index.js';
import { serveWrites } from './sync/routes.js';

/** Serves the feed, and every resource's routes and writes. */
export function serveApi(app) {
  for (const [name, audience] of Object.entries(AUDIENCES)) serve(app, audience, entriesFor(name));
  serve(app, AUDIENCES.user, [changesRoute]);
  serveWrites(app, AUDIENCES.user, entriesFor('writes'));
}
