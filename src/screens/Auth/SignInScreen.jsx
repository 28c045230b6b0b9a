import { StyleSheet, View } from 'react-native';
import { emailForm } from '../../../rules/accounts';
import Copy from '../../components/atoms/Copy';
import TapButton from '../../components/atoms/TapButton';
import TextField from '../../components/atoms/TextField';
import Remark from '../../components/molecules/Remark';
import NoticeCard from '../../components/organisms/NoticeCard';
import useRuleForm from '../../hooks/view/useRuleForm';
import useWords from '../../hooks/view/useWords';
import { useAccount } from '../../hooks/useAccount';
import { useEndedSession } from '../../hooks/useOutbox';
import { layout } from '../../styles';
import LanguageChoice from '../LanguageChoice';
import EntryPage from './EntryPage';

export default function SignInScreen() {
  const { t } = useWords();
  const { signIn } = useAccount();
  const { expired, unsent, notices, dismiss } = useEndedSession();
  const form = useRuleForm({ schema: emailForm, initialValues: { email: '' }, onSubmit: signIn });
  return (
    <EntryPage heading={t('signIn.heading')}>
      <Copy color="muted" style={layout.centredText}>
        {t('signIn.lead')}
      </Copy>
      {expired && (
        <Remark
          text={t('errors.unauthenticated')}
          detail={unsent > 0 && t('signIn.unsent', { count: unsent })}
        />
      )}
      {notices.map((notice) => (
        <NoticeCard key={notice.key} notice={notice} onDismiss={dismiss} />
      ))}
      <TextField
        {...form.field('email')}
        label={t('labels.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <TapButton label={t('signIn.continue')} busy={form.busy} onPress={form.submit} />
      <View style={styles.language}>
        <LanguageChoice />
      </View>
    </EntryPage>
  );
}

const styles = StyleSheet.create({ language: { alignItems: 'center' } });
