import * as accounts from './accounts/routes.js';
import * as attention from './attention/routes.js';
import * as companies from './companies/routes.js';
import * as extras from './extras/routes.js';
import * as incidents from './incidents/routes.js';
import * as invoices from './invoices/routes.js';
import * as jobs from './jobs/routes.js';
import * as lookup from './lookup/routes.js';
import * as memberships from './memberships/routes.js';
import * as notes from './notes/routes.js';
import * as notices from './notices/routes.js';
import * as officeFeed from './officeFeed/routes.js';
import * as photos from './photos/routes.js';
import * as properties from './properties/routes.js';
import * as restores from './restores/routes.js';
import * as supplies from './supplies/routes.js';
import * as tickets from './tickets/routes.js';
import * as unavailability from './unavailability/routes.js';
import * as workers from './workers/routes.js';

/** Each may export a table of routes per audience, its kinds of worker's `writes`, and its `lists`. */
export const RESOURCES = [
  accounts,
  attention,
  companies,
  extras,
  incidents,
  invoices,
  jobs,
  lookup,
  memberships,
  notes,
  notices,
  officeFeed,
  photos,
  properties,
  restores,
  supplies,
  tickets,
  unavailability,
  workers,
];
