import { extraForm } from '../../../../../rules/extras.js';
import { incidentForm } from '../../../../../rules/incidents.js';
import { adding } from './shared.js';

export const supply = adding({
  collection: 'supplyLines',
  path: '/supply-lines',
  draft: () => ({ status: 'open' }),
});

export const extra = adding({
  collection: 'extras',
  path: '/extras',
  form: extraForm,
  text: 'description',
  draft: () => ({ status: 'pending' }),
});

export const incident = adding({
  collection: 'incidents',
  path: '/incidents',
  form: incidentForm,
  text: 'description',
});
