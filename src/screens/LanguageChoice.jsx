import Choices from '../components/molecules/Choices';
import useWords from '../hooks/view/useWords';
import useSettings from '../hooks/useSettings';

// Each language is named in itself, so that she can find hers from the other.
const LANGUAGES = [
  ['en', 'English'],
  ['pt', 'Português'],
];

export default function LanguageChoice() {
  const { t, language } = useWords();
  const { change } = useSettings();
  return (
    <Choices
      hideLabel
      label={t('profile.language')}
      options={LANGUAGES}
      value={language}
      onChange={(it) => change({ language: it })}
    />
  );
}
