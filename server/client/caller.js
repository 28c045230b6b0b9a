class CallFailed extends Error {
  constructor({ status, body }) {
    super(body?.message ?? `The server answered ${status}.`);
    this.status = status;
    this.code = body?.code;
    this.body = body;
  }
}

export function bodyOf(reply) {
  if (reply.status >= 300 || reply.body === undefined) throw new CallFailed(reply);
  return reply.body;
}

/**
 * Calls the API with fixed headers. `call` gives `{status, headers, body}` whatever the status;
 * `get`, `post`, `patch`, `put` and `delete` give the body, and throw on a refusal.
 */
export function createCaller(transport, ownHeaders = () => ({})) {
  async function call(method, url, body, headers) {
    const isJson = body !== undefined && !Buffer.isBuffer(body);
    const reply = await transport({
      method,
      url,
      headers: {
        ...(isJson && { 'content-type': 'application/json' }),
        ...ownHeaders(),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const hasJson = /json/.test(reply.headers['content-type']) && reply.bytes.length > 0;
    return { ...reply, body: hasJson ? JSON.parse(reply.bytes) : undefined };
  }
  const succeeding =
    (method) =>
    (...request) =>
      call(method, ...request).then(bodyOf);
  /** Sends `bytes` as the form's `file`, beside its other fields. */
  async function upload(method, url, bytes, fields = {}) {
    const form = new FormData();
    form.append('file', new Blob([bytes]), 'picture');
    for (const field of Object.entries(fields)) form.append(...field);
    const encoded = new Response(form);
    return call(
      method,
      url,
      Buffer.from(await encoded.arrayBuffer()),
      Object.fromEntries(encoded.headers),
    );
  }
  const methods = ['get', 'post', 'patch', 'put', 'delete'];
  return {
    call,
    upload,
    ...Object.fromEntries(methods.map((it) => [it, succeeding(it.toUpperCase())])),
  };
}

export const officeCaller = (transport, officeKey) =>
  createCaller(transport, () => ({ authorization: `Bearer ${officeKey}` }));
