import { id } from '../../../rules/fields.js';
import { INCIDENT_CATEGORIES, incidentForm } from '../../../rules/incidents.js';
import { choice, string } from '../../http/shapes.js';
import { recordOnJob } from '../changes/record.js';
import { propertyAtTap } from '../jobs/assignments.js';
import { addingTo } from '../records/adding.js';
import { feedOf, officeList, recordShape, workerList } from '../records/lists.js';

const INCIDENTS = {
  table: 'incidents',
  path: '/incidents',
  parentType: 'incident',
  shape: recordShape({
    propertyId: string,
    category: choice(INCIDENT_CATEGORIES),
    description: string,
  }),
};

export const incidentsFeed = feedOf(INCIDENTS);

export const worker = [workerList(INCIDENTS, 'The incidents on her jobs')];
export const office = [officeList(INCIDENTS, 'List incidents, newest first')];

export const writes = [
  addingTo(INCIDENTS, {
    summary: 'Report an incident',
    event: 'incident_reported',
    form: incidentForm.shape({ propertyId: id() }),
    async more(context, job, createdAt) {
      const { propertyId, at } = context.body;
      return { propertyId: await propertyAtTap(context, job, { propertyId, at: at && createdAt }) };
    },
    recordChange: (context, incident) => recordOnJob(context, 'incidents', incident),
  }),
];
