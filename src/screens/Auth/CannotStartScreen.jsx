import AppButton from '../../components/atoms/AppButton';
import AppText from '../../components/atoms/AppText';
import useI18n from '../../hooks/view/useI18n';
import { layout } from '../../styles';
import AuthLayout from './AuthLayout';

const CAN_RETRY = ['unreadable', 'notFetched'];

export default function CannotStartScreen({ reason, onRetry }) {
  const { t } = useI18n();
  return (
    <AuthLayout heading={t('signIn.heading')}>
      <AppText style={layout.centredText}>{t(`cannotStart.${reason}`)}</AppText>
      {CAN_RETRY.includes(reason) && <AppButton label={t('common.retry')} onPress={onRetry} />}
    </AuthLayout>
  );
}
