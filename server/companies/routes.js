import { maybe, record, string } from '../http/shapes.js';
import { allCompanies, replaceOfficeKey } from './queries.js';

export const office = [
  {
    method: 'GET',
    path: '/office/company',
    summary: 'The company that this key belongs to',
    reply: record({
      id: string,
      name: string,
      timeZone: string,
      currency: string,
      logoUrl: maybe(string),
    }),
    handle: ({ db, companyId }) => allCompanies(db).where('id', '=', companyId).executeTakeFirst(),
  },
  {
    method: 'POST',
    path: '/office/key',
    summary: 'Replace the office key',
    reply: record({ id: string, officeKey: string }),
    handle: ({ db, companyId }) => replaceOfficeKey(db, companyId),
  },
];
