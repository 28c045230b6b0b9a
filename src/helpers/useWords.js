import { useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { CompanyContext } from '../core/CompanyContext';
import { createFormat } from './format';

/** `t`, the `format` of the company on screen, and `explain`, which words a coded problem. */
export default function useWords() {
  const { t, i18n } = useTranslation();
  const { timeZone, currency } = useContext(CompanyContext) ?? {};
  const { language } = i18n;
  return useMemo(() => {
    const explain = ({ code, field, params }) =>
      t([`errors.${code}`, 'errors.unknown'], {
        ...params,
        field: field && t(`fields.${field}`, field),
      });
    return { t, explain, language, format: createFormat(language, { timeZone, currency }) };
  }, [t, language, timeZone, currency]);
}
