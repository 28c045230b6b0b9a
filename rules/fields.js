import { lazy, mixed, object, ValidationError } from 'yup';
import { isDay } from './days.js';
import { cleanText, textLength } from './text.js';

const REQUIRED = { code: 'field_required' };
export const invalid = (expected) => ({ code: 'field_invalid', params: { expected } });
const isString = (value) => typeof value === 'string';
const onStrings = (change) => (value) => (isString(value) ? change(value) : value);

/**
 * A yup field that coerces nothing. `read` gives the clean form, `fault` names the rule it breaks,
 * and `shape` describes it for OpenAPI. Every field is optional and nullable until `required`.
 */
export function field(shape, { read = (value) => value, fault }) {
  return mixed()
    .nullable()
    .meta({ shape })
    .transform(read)
    .test('rule', (value, context) => {
      const message = value == null ? undefined : fault(value, context.parent);
      return message ? context.createError({ message }) : true;
    });
}

export const required = (schema, code) => schema.required(code ? { code } : REQUIRED);

/** The form for editing what `fields` creates: each is optional, and a required one stays filled. */
export const editOf = (fields) =>
  form(Object.fromEntries(Object.entries(fields).map(([name, it]) => [name, it.optional()])));

/** Typed text. Blank text reads as null, so that `required` refuses it. */
export function text({ min = 1, max, codes = 'field' }) {
  return field(
    { type: 'string', minLength: min, maxLength: max },
    {
      read: onStrings((value) => cleanText(value) || null),
      fault(value) {
        if (!isString(value)) return invalid('text');
        const length = textLength(value);
        if (length < min) return { code: `${codes}_too_short`, params: { min } };
        return length > max && { code: `${codes}_too_long`, params: { max } };
      },
    },
  );
}

export const matching = (pattern, expected) =>
  field(
    { type: 'string', pattern: pattern.source },
    { fault: (value) => !(isString(value) && pattern.test(value)) && invalid(expected) },
  );

export const ID = /^[\w-]{1,64}$/;
export const id = () => matching(ID, 'an id');

export const uuid = () =>
  matching(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/, 'a UUID').transform(
    onStrings((value) => value.toLowerCase()),
  );

export const email = () =>
  field(
    { type: 'string', format: 'email' },
    {
      read: onStrings((value) => cleanText(value).toLowerCase() || null),
      fault: (value) =>
        !(isString(value) && value.length <= 254 && /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(value)) && {
          code: 'email_invalid',
        },
    },
  );

export const oneOf = (values) =>
  field(
    { type: 'string', enum: values },
    {
      read: onStrings((value) => value.trim().toLowerCase()),
      fault: (value) => !values.includes(value) && invalid(`one of ${values.join(', ')}`),
    },
  );

export const flag = () =>
  field(
    { type: 'boolean' },
    { fault: (value) => typeof value !== 'boolean' && invalid('true or false') },
  );

export const wholeNumber = (min, max, code = 'field_out_of_range') =>
  field(
    { type: 'integer', minimum: min, maximum: max },
    {
      read: onStrings((value) =>
        /^\s*\d{1,15}\s*$/.test(value) ? Number(value) : value.trim() || null,
      ),
      fault: (value) =>
        !(Number.isInteger(value) && value >= min && value <= max) && {
          code,
          params: { min, max },
        },
    },
  );

export const decimal = (min, max) =>
  field(
    { type: 'number', minimum: min, maximum: max },
    {
      fault: (value) =>
        !(typeof value === 'number' && value >= min && value <= max) &&
        invalid(`a number from ${min} to ${max}`),
    },
  );

export const day = () =>
  field(
    { type: 'string', format: 'date' },
    { fault: (value) => !isDay(value) && invalid('a date, as in 2030-01-31') },
  );

const INSTANT = /^(\d{4}-\d\d-\d\d)T\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/;
const isInstant = (value) =>
  isString(value) && isDay(INSTANT.exec(value)?.[1]) && !Number.isNaN(Date.parse(value));

/** Read into UTC with milliseconds, the one spelling in which instants sort as text. */
export const instant = () =>
  field(
    { type: 'string', format: 'date-time' },
    {
      read: (value) => (isInstant(value) ? new Date(value).toISOString() : value),
      fault: (value) =>
        !isInstant(value) && invalid('a time with its zone, as in 2030-01-31T09:00:00Z'),
    },
  );

/** A list of `item`, whose first broken rule is reported for the list. */
export function listOf(item, max) {
  const entry = form({ item: required(item) });
  return field(
    { type: 'array', items: item.meta().shape, maxItems: max },
    {
      read: (value) =>
        Array.isArray(value) && value.length <= max ? value.map((one) => item.cast(one)) : value,
      fault(value) {
        if (!Array.isArray(value)) return invalid('a list');
        if (value.length > max) return { code: 'field_too_many', params: { max } };
        return value.map((one) => check(entry, { item: one }).problems?.[0]).find(Boolean);
      },
    },
  );
}

/**
 * A field, described as `usual` is, whose rule `pick` chooses from the whole input as it came.
 * yup's `when` would copy the field at every check, which takes longer than the check.
 */
export const dependent = (usual, pick) =>
  lazy((_, { context }) => pick(context)).meta(usual.meta());

export const form = (fields) => object(fields);

/**
 * Gives `{value}` with the clean known fields, or `{problems}` with each field's
 * `{field, code, params}` in the schema's order.
 */
export function check(schema, input) {
  if (input === null || typeof input !== 'object' || Array.isArray(input)) {
    return { problems: [{ code: 'invalid_body' }] };
  }
  const known = {};
  for (const name in schema.fields) if (input[name] !== undefined) known[name] = input[name];
  try {
    const options = { context: known, abortEarly: false, disableStackTrace: true };
    return { value: schema.validateSync(known, options) };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return { problems: error.inner.map(({ path, errors }) => ({ ...errors[0], field: path })) };
  }
}
