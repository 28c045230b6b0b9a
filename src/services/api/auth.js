/** A refusal that the sign-in screen shows by its code. */
export class SignInRefused extends Error {
  constructor(problem) {
    super(problem.code);
    this.problem = problem;
  }
}

async function post(call, path, body) {
  const reply = await call({ method: 'POST', path, body });
  if (reply.status !== 200) throw new SignInRefused(reply.body);
  return reply.body;
}

export const requestSignInPage = (call, request) => post(call, '/auth/start', request);

export const tradeCode = (call, grant) => post(call, '/auth/token', grant);

export const signOutRequest = (token) => ({
  method: 'POST',
  path: '/auth/sign-out',
  body: {},
  token,
});
