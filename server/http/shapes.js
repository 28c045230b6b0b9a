// JSON Schema for replies and OpenAPI. A reply holds only the fields that its shape names.
export const string = { type: 'string' };
export const integer = { type: 'integer' };
export const number = { type: 'number' };
export const boolean = { type: 'boolean' };
export const anything = {};
export const instant = { type: 'string', description: 'ISO 8601, UTC' };
export const image = { content: { 'image/*': { schema: { type: 'string', format: 'binary' } } } };
export const choice = (values) => ({ type: 'string', enum: values });
export const maybe = (shape) => ({ ...shape, nullable: true });
export const list = (items) => ({ type: 'array', items });
export const record = (properties) => ({ type: 'object', properties });
export const extended = (shape, properties) => record({ ...shape.properties, ...properties });

/** A value as its shape would be sent: only the fields that it names, in their order. */
export function shaped(shape, value) {
  if (value == null) return value;
  if (shape.type === 'boolean') return Boolean(value);
  if (shape.type === 'array') return value.map((item) => shaped(shape.items, item));
  if (shape.type !== 'object') return value;
  const fields = {};
  for (const name in shape.properties) fields[name] = shaped(shape.properties[name], value[name]);
  return fields;
}

export const errorShape = {
  ...record({ code: string, message: string, field: string }),
  additionalProperties: true,
};

/** Describes a yup form. The form itself does the checking. */
export function shapeOf(form) {
  const fields = Object.entries(form.fields);
  const required = fields
    .filter(([, field]) => field.describe().optional === false)
    .map(([name]) => name);
  return {
    ...record(Object.fromEntries(fields.map(([name, field]) => [name, field.meta().shape]))),
    ...(required.length > 0 && { required }),
  };
}
