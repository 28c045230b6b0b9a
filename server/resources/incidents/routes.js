import { INCIDENT_CATEGORIES, incidentForm } from '../../../rules/incidents.js';
import { choice, string } from '../../http/shapes.js';
import { addingTo } from '../records/adding.js';
import { officeList, recordShape, workerList } from '../records/lists.js';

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

export const worker = [workerList(INCIDENTS, 'The incidents on her jobs')];
export const office = [officeList(INCIDENTS, 'List incidents, newest first')];

export const writes = [
  addingTo(INCIDENTS, {
    summary: 'Report an incident',
    form: incidentForm,
    more: (_, { propertyId }) => ({ propertyId }),
  }),
];
