import { StyleSheet, View } from 'react-native';
import { emailForm } from '../../../rules/accounts';
import AppButton from '../../components/atoms/AppButton';
import AppText from '../../components/atoms/AppText';
import TextField from '../../components/atoms/TextField';
import ErrorLine from '../../components/molecules/ErrorLine';
import NoticeCard from '../../components/organisms/NoticeCard';
import { useAccount, useSignInFromLink } from '../../hooks/useAccount';
import { useEndedSession } from '../../hooks/useOutbox';
import useI18n from '../../hooks/view/useI18n';
import useRuleForm from '../../hooks/view/useRuleForm';
import { layout } from '../../styles';
import LanguageChoice from '../LanguageChoice';
import AuthLayout from './AuthLayout';

export default function SignInScreen() {
  const { t, explain } = useI18n();
  const { signIn } = useAccount();
  const { expired, unsent, notices, dismiss } = useEndedSession();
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
  return (
    <AuthLayout heading={t('signIn.heading')}>
      <AppText color="muted" style={layout.centredText}>
        {t('signIn.lead')}
      </AppText>
      {expired && (
        <ErrorLine
          text={t('errors.unauthenticated')}
          detail={unsent > 0 && t('signIn.unsent', { count: unsent })}
        />
      )}
      {notices.map((notice) => (
        <NoticeCard key={notice.key} notice={notice} onDismiss={dismiss} />
      ))}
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
