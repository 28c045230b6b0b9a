// What a worker does through the hosted pages and the API, for the demo, tests and benchmarks.
import { randomUUID } from 'node:crypto';
import { APP_REDIRECT_URI } from '../../rules/accounts.js';
import { digest, newToken } from '../resources/accounts/secrets.js';
import { bodyOf, createCaller } from './caller.js';

export const submitPage = (transport, url, fields, headers) =>
  transport({
    method: 'POST',
    url: new URL(url).pathname,
    headers: { 'content-type': 'application/x-www-form-urlencoded', ...headers },
    body: String(new URLSearchParams(fields)),
  });

export async function startSignIn(transport, email) {
  const codeVerifier = newToken();
  const { url } = await createCaller(transport).post('/auth/start', {
    email,
    codeChallenge: digest(codeVerifier),
    state: 'state',
    redirectUri: APP_REDIRECT_URI,
  });
  return { url, codeVerifier };
}

export async function signIn(transport, email, password) {
  const { url, codeVerifier } = await startSignIn(transport, email);
  const { status, headers } = await submitPage(transport, url, { password });
  if (status !== 303) throw new Error(`The sign-in page answered ${status}.`);
  const code = new URL(headers.location).searchParams.get('code');
  return createCaller(transport).post('/auth/token', { code, codeVerifier });
}

export function workerCaller(transport, token, companyId) {
  const caller = createCaller(transport, () => ({
    authorization: `Bearer ${token}`,
    'x-company-id': companyId,
    'idempotency-key': randomUUID(),
  }));
  return {
    ...caller,
    add: (path, fields) => caller.post(path, { id: randomUUID(), ...fields }),
    addPhoto: (bytes, parentType, parentId, more) =>
      caller
        .upload('POST', '/photos', bytes, { id: randomUUID(), parentType, parentId, ...more })
        .then(bodyOf),
    step: (job, status, more) =>
      caller.patch(`/jobs/${job.id}/status`, { status, updatedAt: job.updatedAt, ...more }),
  };
}
