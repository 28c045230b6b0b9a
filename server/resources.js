import * as accounts from './accounts/routes.js';
import * as changes from './changes/routes.js';
import * as companies from './companies/routes.js';
import * as jobs from './jobs/routes.js';
import * as memberships from './memberships/routes.js';
import * as properties from './properties/routes.js';

/** Each exports a table of routes per audience, and `writes`: its kinds of worker's write. */
export const RESOURCES = [accounts, changes, companies, jobs, memberships, properties];
