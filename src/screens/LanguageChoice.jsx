import RadioGroup from '../components/molecules/RadioGroup';
import useSettings from '../hooks/useSettings';
import useI18n from '../hooks/view/useI18n';

// Each language is named in itself, so that she can find hers from the other.
const LANGUAGES = [
  ['en', 'English'],
  ['pt', 'Português'],
];

export default function LanguageChoice() {
  const { t, language } = useI18n();
  const { change } = useSettings();
  return (
    <RadioGroup
      hideLabel
      label={t('profile.language')}
      options={LANGUAGES}
      value={language}
      onChange={(it) => change({ language: it })}
    />
  );
}
