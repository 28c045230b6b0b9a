import { form, required } from '../../../rules/fields.js';
import { findRow } from '../../db/queries.js';
import { uploading } from '../../files/upload.js';
import { maybe, record, string } from '../../http/shapes.js';
import { updateRows } from '../../sync/rows.js';
import { dropPictures, takePicture } from '../pictures/changes.js';
import { pictureUrl } from '../pictures/queries.js';
import { allCompanies, localeField, replaceOfficeKey } from './queries.js';

const companyShape = record({
  id: string,
  name: string,
  timeZone: string,
  currency: string,
  locale: maybe(string),
  logoUrl: maybe(string),
});

async function ownCompany({ db, companyId, config }) {
  const company = await allCompanies(db).where('id', '=', companyId).executeTakeFirst();
  return { ...company, logoUrl: pictureUrl(config, company.logoId) };
}

async function setLogo(context, logoId) {
  const { db, companyId } = context;
  const before = await findRow(db, 'companies', companyId);
  if (before.logoId) await dropPictures(context, before.logoId);
  await updateRows(context, 'companies', companyId, { logoId });
  return ownCompany(context);
}

export const office = [
  {
    method: 'GET',
    path: '/office/company',
    summary: 'The company that this key belongs to',
    reply: companyShape,
    handle: ownCompany,
  },
  {
    method: 'PATCH',
    path: '/office/company',
    summary: 'Set the locale, whose country says how the commands read a date such as 08/01',
    body: form({ locale: required(localeField) }),
    reply: companyShape,
    async handle(context) {
      await updateRows(context, 'companies', context.companyId, context.body);
      return ownCompany(context);
    },
  },
  {
    method: 'PUT',
    path: '/office/logo',
    summary: 'Set the company’s logo',
    ...uploading(),
    reply: companyShape,
    handle: (context) => takePicture(context, setLogo),
  },
  {
    method: 'POST',
    path: '/office/key',
    summary: 'Replace the office key',
    reply: record({ id: string, officeKey: string }),
    handle: ({ db, companyId }) => replaceOfficeKey(db, companyId),
  },
];
