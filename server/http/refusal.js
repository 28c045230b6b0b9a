import { ERRORS } from '../../rules/errors.js';
import { check } from '../../rules/fields.js';

/** Errors that only the office can meet, and that the app therefore does not translate. */
const OFFICE_ERRORS = {
  invalid_office_key: [401, 'Send the office key as "Authorization: Bearer <key>".'],
  unknown_reference: [422, 'The {{field}} names nothing in this company.'],
  already_member: [409, 'This email already works for the company.'],
  reset_not_allowed: [
    409,
    'Only a worker of this company alone can be reset. Invite a revoked one again; for anyone else, ask the server’s operator.',
  ],
  picture_unsupported: [422, 'The file must be a JPEG, PNG or WebP picture.'],
  overpayment: [422, 'The amountCents is more than the {{owed}} cents still owed.'],
  field_unknown: [422, 'This call has no field "{{field}}".'],
  already_done: [409, 'This was already done, under an office key that has since been replaced.'],
  cursor_unknown: [
    410,
    'The server does not hold this cursor: it has expired, or the server was restored. Read the lists again, and go on from the current cursor.',
  ],
  prefix_too_short: [422, 'Too many ids start like this. Give more of it.'],
  worker_revoked: [409, 'She no longer works for the company. Give the job to someone else.'],
  never_her_job: [422, 'This job was never hers.'],
  proof_missing: [
    409,
    'The job has no proof photo yet. Give a reason to complete it on the office’s word.',
  ],
  invoice_issued: [409, 'This is on an issued invoice. Reopen {{invoiceId}} first.'],
  invoice_has_payments: [409, 'This invoice has payments. Void them first.'],
  nothing_to_issue: [409, 'This draft has nothing up to {{lastDay}}.'],
  property_exists: [409, 'The company already has a property with this name and address ({{id}}).'],
  wrong_state: [409, 'This cannot be done to a record that is {{state}}.{{advice}}'],
};
const CATALOGUE = { ...ERRORS, ...OFFICE_ERRORS };

/** A coded "no". `details` may hold the `field`, the message's `params`, and more for the body. */
export class Refusal {
  constructor(code, details = {}) {
    const [status, template] = CATALOGUE[code];
    const values = { field: details.field, ...details.params };
    this.status = status;
    this.body = {
      code,
      message: template.replace(/{{(\w+)}}/g, (_, name) => values[name]),
      ...details,
    };
  }
}

export function found(record) {
  if (!record) throw new Refusal('not_found');
  return record;
}

export const invalidField = (field, expected) =>
  new Refusal('field_invalid', { field, params: { expected } });

export const wrongState = ({ status }, advice) =>
  new Refusal('wrong_state', { params: { state: status, advice: advice ? ` ${advice}` : '' } });

/** The clean form of `input`, or a refusal that names its first broken field. */
export function valid(schema, input) {
  const { value, problems } = check(schema, input);
  if (!problems) return value;
  const { code, ...details } = problems[0];
  throw new Refusal(code, details);
}

const FIELD_NAME_SHOWN = 100;

/** Refuses the first field of `input` that `schema`, if there is one, does not have. */
export function refuseUnknown(schema, input) {
  if (typeof input !== 'object' || Array.isArray(input)) return;
  for (const name in input) {
    if (!schema || !Object.hasOwn(schema.fields, name))
      throw new Refusal('field_unknown', { field: name.slice(0, FIELD_NAME_SHOWN) });
  }
}

const OUT_OF_SERVICE = /^(ENOSPC|EFBIG|EDQUOT|ECONN|SQLITE_(FULL|IOERR|BUSY)|53|57P|08)/;

/** What the client is told about any error. A fault's own message stays in the log. */
export function asRefusal(error) {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) return new Refusal('body_too_large');
  if (error.statusCode === 429) return new Refusal('too_many_requests');
  if (error.statusCode >= 400 && error.statusCode < 500) return new Refusal('bad_request');
  return new Refusal(OUT_OF_SERVICE.test(error.code) ? 'unavailable' : 'server_error');
}
