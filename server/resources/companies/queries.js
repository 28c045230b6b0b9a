import { randomUUID } from 'node:crypto';
import { field, form, invalid, required, text } from '../../../rules/fields.js';
import { digest, newToken } from '../accounts/secrets.js';
import { rowsWhere } from '../../db/queries.js';
import { valid } from '../../http/refusal.js';

/** Intl gives the zone's own spelling, in whatever letter case it was typed. */
function zoneNamed(timeZone) {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    return undefined;
  }
}

// Amounts are whole cents, so a currency must have hundredths.
const hasCents = (currency) =>
  Intl.supportedValuesOf('currency').includes(currency) &&
  new Intl.NumberFormat('en', { style: 'currency', currency }).resolvedOptions()
    .maximumFractionDigits === 2;

/** The usual spelling of a language with its country, or nothing. People also write pt_br. */
function localeNamed(typed) {
  if (typeof typed !== 'string') return undefined;
  const [, language, region] = /^([a-z]{2,3})[-_]([a-z]{2})$/i.exec(typed.trim()) ?? [];
  const countries = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });
  return (
    region && countries.of(region.toUpperCase()) && new Intl.Locale(language, { region }).baseName
  );
}

export const localeField = field(
  { type: 'string' },
  {
    read: (locale) => localeNamed(locale) ?? locale,
    fault: (locale) => !localeNamed(locale) && invalid('a language and a country, such as pt-BR'),
  },
);

const companyForm = form({
  locale: localeField,
  name: required(text({ max: 100 })),
  timeZone: required(
    field(
      {},
      {
        read: (zone) => zoneNamed(zone.trim()) ?? zone,
        fault: (zone) => !zoneNamed(zone) && invalid('an IANA name, such as America/Sao_Paulo'),
      },
    ),
  ),
  currency: required(
    field(
      {},
      {
        read: (code) => code.trim().toUpperCase(),
        fault: (code) => !hasCents(code) && invalid('a currency with cents, such as BRL or EUR'),
      },
    ),
  ),
});

export async function addCompany(db, input) {
  const company = { id: randomUUID(), ...valid(companyForm, input) };
  const officeKey = newToken();
  await db
    .insertInto('companies')
    .values({ ...company, keyHash: digest(officeKey) })
    .execute();
  return { id: company.id, officeKey };
}

/** The old key stops working at once. Gives nothing if there is no such company. */
export async function replaceOfficeKey(db, id) {
  const officeKey = newToken();
  const company = await db
    .updateTable('companies')
    .set({ keyHash: digest(officeKey) })
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirst();
  return company && { id, officeKey };
}

export const allCompanies = (db) =>
  db.selectFrom('companies').select(['id', 'name', 'timeZone', 'currency', 'locale', 'logoId']);

export const companyOfKey = (db, key) =>
  rowsWhere(db, 'companies', { keyHash: digest(key) })
    .select(['id as companyId', 'timeZone', 'currency'])
    .executeTakeFirst();
