import { array, boolean, mixed, number, object, string, ValidationError } from 'yup';
import { isDay } from './days.js';
import { cleanText, isFarTooLong, textLength } from './text.js';

export const invalid = (expected) => ({ code: 'field_invalid', params: { expected } });
const isString = (value) => typeof value === 'string';
const onStrings = (change) => (value) => (isString(value) ? change(value) : value);

/** Every field is optional and nullable until `required`, and has a `shape` for OpenAPI. */
const described = (schema, shape) => schema.nullable().meta({ shape });

/**
 * A field that is tidied before it is judged: `read` gives the clean form, and `fault` names the rule
 * it breaks. yup's own types cannot do this: when strict they skip every transform, and otherwise
 * they take 42 for text and throw on `{"toString": 1}`.
 */
export function field(shape, { read = (value) => value, fault }) {
  return described(mixed(), shape)
    .transform(read)
    .test('rule', (value, context) => {
      const message = value == null ? undefined : fault(value, context.parent);
      return message ? context.createError({ message }) : true;
    });
}

export function required(schema, code = 'field_required') {
  return schema.nonNullable({ code }).defined({ code });
}

/** The form for editing what `fields` creates: each is optional, and a required one stays filled. */
export const editOf = (fields) =>
  form(Object.fromEntries(Object.entries(fields).map(([name, it]) => [name, it.optional()])));

/** Typed text. Blank text reads as null, so that `required` refuses it. */
export function text({ min = 1, max, codes = 'field' }) {
  return field(
    { type: 'string', minLength: min, maxLength: max },
    {
      read: onStrings((value) => (isFarTooLong(value, max) ? value : cleanText(value) || null)),
      fault(value) {
        if (!isString(value)) return invalid('text');
        const length = isFarTooLong(value, max) ? Infinity : textLength(value);
        if (length < min) return { code: `${codes}_too_short`, params: { min } };
        return length > max && { code: `${codes}_too_long`, params: { max } };
      },
    },
  );
}

export const matching = (pattern, expected) =>
  described(string().strict(), { type: 'string', pattern: pattern.source })
    .typeError(invalid(expected))
    .matches(pattern, { message: invalid(expected) });

export const ID = /^[\w-]{1,64}$/;
export const id = () => matching(ID, 'an id');

const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;

export const uuid = () =>
  field(
    { type: 'string', pattern: UUID.source },
    {
      read: onStrings((value) => value.toLowerCase()),
      fault: (value) => !(isString(value) && UUID.test(value)) && invalid('a UUID'),
    },
  );

const EMAIL_MAX = 254;
// yup's pattern refuses accented addresses.
const EMAIL = /^[^\s@]+@[^\s@][^\s@.]*\.[^\s@]+$/;
const isEmail = (value) => isString(value) && value.length <= EMAIL_MAX && EMAIL.test(value);

export const email = () =>
  field(
    { type: 'string', format: 'email' },
    {
      read: onStrings((value) =>
        isFarTooLong(value, EMAIL_MAX) ? value : cleanText(value).toLowerCase() || null,
      ),
      fault: (value) => !isEmail(value) && { code: 'email_invalid' },
    },
  );

export const oneOf = (values) =>
  described(mixed(), { type: 'string', enum: values })
    .transform(onStrings((value) => value.trim().toLowerCase()))
    .oneOf(values, invalid(`one of ${values.join(', ')}`));

export const flag = () =>
  described(boolean().strict(), { type: 'boolean' }).typeError(invalid('true or false'));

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

export function decimal(min, max) {
  const problem = invalid(`a number from ${min} to ${max}`);
  return described(number().strict(), { type: 'number', minimum: min, maximum: max })
    .typeError(problem)
    .min(min, problem)
    .max(max, problem);
}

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

/**
 * A list of `item`, whose first broken rule is reported for the list. yup's `of` would read every
 * item of a list that is far too long.
 */
export function listOf(item, max, tooMany = 'field_too_many') {
  const entry = form({ item: required(item) });
  const itemsOf = (list) => (Array.isArray(list) && list.length <= max ? list : undefined);
  const read = (one) => (item.spec.strict ? one : item.cast(one, { assert: false }));
  return described(array(), { type: 'array', items: item.meta().shape, maxItems: max })
    .typeError(invalid('a list'))
    .max(max, { code: tooMany, params: { max } })
    .transform((list) => itemsOf(list)?.map(read) ?? list)
    .test('items', (list, context) => {
      const message = itemsOf(list)
        ?.map((one) => check(entry, { item: one }).problems?.[0])
        .find(Boolean);
      return message ? context.createError({ message }) : true;
    });
}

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
    const options = { abortEarly: false, disableStackTrace: true };
    return { value: schema.validateSync(known, options) };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return { problems: error.inner.map(({ path, errors }) => ({ ...errors[0], field: path })) };
  }
}
