import { StyleSheet, View } from 'react-native';
import { emailForm } from '../../../rules/accounts';
import AppButton from '../../components/atoms/AppButton';
import AppText from '../../components/atoms/AppText';
import TextField from '../../components/atoms/TextField';
import ErrorLine from '../../components/molecules/ErrorLine';
import { useAccount, useEndedSession, useSignInFromLink } from '../../hooks/useAccount';
import useI18n from '../../hooks/view/useI18n';
import useRuleForm from '../../hooks/view/useRuleForm';
import { layout } from '../../styles';
import LanguageChoice from '../LanguageChoice';
import AuthLayout from './AuthLayout';

const UNSENT_WORDS = { unauthenticated: 'signIn.unsent', membership_revoked: 'signIn.undelivered' };

export default function SignInScreen() {
  const { t, explain } = useI18n();
  const { signIn } = useAccount();
  const ended = useEndedSession();
  const fromLink = useSignInFromLink();
  const form = useRuleForm({
    schema: emailForm,
    initialValues: { email: '' },
    onSubmit(values) {
      fromLink.forget();
      return signIn(values);
    },
  });
  const email = form.field('email');
  const refusal = form.problems.email?.code;
  // What the server has just said about this email replaces how the last session ended.
  const showsEnded = ended && refusal !== 'no_account' && refusal !== 'access_ended';
  return (
    <AuthLayout heading={t('signIn.heading')}>
      <AppText color="muted" style={layout.centredText}>
        {t('signIn.lead')}
      </AppText>
      {showsEnded && (
        <ErrorLine
          text={t(`signIn.ended.${ended.reason}`)}
          detail={ended.unsent > 0 && t(UNSENT_WORDS[ended.reason], { count: ended.unsent })}
        />
      )}
      <TextField
        {...email}
        error={fromLink.problem ? explain(fromLink.problem) : email.error}
        label={t('labels.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      {refusal === 'no_account' && <AppText variant="small">{t('signIn.invited')}</AppText>}
      <AppButton
        label={t('signIn.continue')}
        busy={form.busy || fromLink.busy}
        onPress={form.submit}
      />
      <View style={styles.language}>
        <LanguageChoice />
      </View>
    </AuthLayout>
  );
}

const styles = StyleSheet.create({ language: { alignItems: 'center' } });
