import { extraForm } from '../../../../../rules/extras.js';
import { incidentForm } from '../../../../../rules/incidents.js';
import { addExtra } from '../../../api/extras.js';
import { addIncident } from '../../../api/incidents.js';
import { discardPhoto } from '../../../api/photos.js';
import { addSupplyLine } from '../../../api/supplies.js';
import { adding, recordKey } from './shared.js';

export const supply = adding({
  type: 'supply',
  collection: 'supplyLines',
  request: addSupplyLine,
  defaults: () => ({ status: 'open' }),
});

export const extra = adding({
  type: 'extra',
  collection: 'extras',
  request: addExtra,
  textForm: extraForm.pick(['description']),
  defaults: () => ({ status: 'pending' }),
});

export const incident = adding({
  type: 'incident',
  collection: 'incidents',
  request: addIncident,
  textForm: incidentForm.pick(['description']),
});

/** A photo that a write has named will not come: `{id, parentType, parentId}`. */
export const photoDiscard = {
  collection: 'photos',
  recordId: ({ id }) => id,
  request: discardPhoto,
  needs: ({ parentType, parentId }) => recordKey(parentType, parentId),
  replay: (known) => known,
  settle: (cached) => cached,
};
