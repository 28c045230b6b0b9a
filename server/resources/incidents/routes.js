import { id } from '../../../rules/fields.js';
import { INCIDENT_CATEGORIES, incidentForm } from '../../../rules/incidents.js';
import { lookedUp } from '../../db/queries.js';
import { choice, instant, maybe, string } from '../../http/shapes.js';
import { offerAtTap } from '../jobs/assignments.js';
import { addingTo } from '../records/adding.js';
import { officeList, recordList, workerList } from '../records/lists.js';

const INCIDENTS = recordList({
  collection: 'incidents',
  parentType: 'incident',
  fields: {
    userId: string,
    propertyId: string,
    category: choice(INCIDENT_CATEGORIES),
    description: string,
  },
});

export const worker = [workerList(INCIDENTS, 'The incidents on her jobs')];

export const office = [
  officeList(INCIDENTS, 'List incidents, newest first', {
    place: lookedUp('properties', 'name', 'incidents.propertyId').as('propertyName'),
    fields: { acknowledgedAt: maybe(instant) },
  }),
];

export const writes = [
  addingTo(INCIDENTS, {
    summary: 'Report an incident',
    event: 'incident_reported',
    form: incidentForm.shape({ propertyId: id() }),
    async more(context, job, createdAt) {
      const { propertyId, at } = context.body;
      const offer = await offerAtTap(context, job, { propertyId, at: at && createdAt });
      return { propertyId: offer.propertyId };
    },
  }),
];
