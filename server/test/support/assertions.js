import assert from 'node:assert/strict';

/** Asserts a coded refusal, and the field that it names if one is given. */
export async function assertRefused(call, status, code, field) {
  const { status: got, body } = await call;
  assert.deepEqual([got, body?.code], [status, code], JSON.stringify(body));
  assert.equal(typeof body.message, 'string');
  if (field) assert.equal(body.field, field);
  return body;
}
