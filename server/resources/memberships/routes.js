import { list } from '../../http/shapes.js';
import { activeMembershipsOf, membershipShape, shownMembership } from './queries.js';

export const user = [
  {
    method: 'GET',
    path: '/me/memberships',
    summary: 'The companies that she works for',
    reply: list(membershipShape),
    handle: async ({ db, userId, config, now }) =>
      (await activeMembershipsOf(db, userId)).map((it) => shownMembership(config, it, now)),
  },
];
