import Copy from '../../components/atoms/Copy';
import TapButton from '../../components/atoms/TapButton';
import useWords from '../../hooks/view/useWords';
import { layout } from '../../styles';
import EntryPage from './EntryPage';

export default function CannotStartScreen({ reason, onRetry }) {
  const { t } = useWords();
  return (
    <EntryPage heading={t('signIn.heading')}>
      <Copy style={layout.centredText}>{t(`cannotStart.${reason}`)}</Copy>
      {reason === 'unreadable' && <TapButton label={t('common.retry')} onPress={onRetry} />}
    </EntryPage>
  );
}
