// A transport takes `{method, url, headers, body}` and gives `{status, headers, bytes}`.

export const overNetwork =
  (origin) =>
  async ({ url, ...request }) => {
    const reply = await fetch(new URL(url, origin), { ...request, redirect: 'manual' });
    const bytes = Buffer.from(await reply.arrayBuffer());
    return { status: reply.status, headers: Object.fromEntries(reply.headers), bytes };
  };

export const inProcess = (app) => async (request) => {
  const reply = await app.inject(request);
  return { status: reply.statusCode, headers: reply.headers, bytes: reply.rawPayload };
};
