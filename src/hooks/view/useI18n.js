import { createContext, useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormat } from '../../helpers/format';
import { once } from '../../helpers/once';
import { problemWords } from '../../helpers/wording';

export const I18nContext = createContext();

/** A text with nothing in it but a count is the same on every card, so it is looked up once. */
const remembering = (translate, language) => (key, values) =>
  values && Object.keys(values).some((name) => name !== 'count')
    ? translate(key, values)
    : once(`${language} ${key} ${values?.count}`, () =>
        translate(key, { ...values, lng: language }),
      );

/** Made once for all that lies under a company: `useTranslation` is too slow to call in every card. */
export function useI18nFor({ utcOffsets, currency, companyName, isOneOfSeveral } = {}) {
  const { t: translate, i18n } = useTranslation();
  const { language } = i18n;
  return useMemo(() => {
    const t = remembering(translate, language);
    return {
      t,
      language,
      format: createFormat(language, { utcOffsets, currency }),
      companyName,
      /** The company's name, where she has others that it could be taken for. */
      namedCompany: isOneOfSeveral ? companyName : undefined,
      explain: (problem) => problemWords(problem, { t }),
      /** Adds a badge's count to its control's label, for screen readers. */
      withUnanswered: (label, count) =>
        count ? `${label}, ${t('schedule.unanswered', { count })}` : label,
    };
  }, [translate, language, utcOffsets, currency, companyName, isOneOfSeveral]);
}

/** Her language's words, with the time zone and currency of the company on screen. */
export default function useI18n() {
  return useContext(I18nContext);
}
