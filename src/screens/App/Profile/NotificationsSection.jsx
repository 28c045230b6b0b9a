import AppButton from '../../../components/atoms/AppButton';
import AppText from '../../../components/atoms/AppText';
import SwitchRow from '../../../components/atoms/SwitchRow';
import TitledSection from '../../../components/atoms/TitledSection';
import StatusLine from '../../../components/molecules/StatusLine';
import useNotificationSettings from '../../../hooks/useNotificationSettings';
import useSettings from '../../../hooks/useSettings';
import useI18n from '../../../hooks/view/useI18n';

export default function NotificationsSection() {
  const { t } = useI18n();
  const { remindersOff, change } = useSettings();
  const { missed, openSettings } = useNotificationSettings();
  const warning = missed && t(`notifications.missed.${missed}`);
  return (
    <TitledSection title={t('notifications.title')} icon="notifications">
      {missed === 'browser' ? (
        <AppText>{warning}</AppText>
      ) : (
        <>
          <SwitchRow
            label={t('notifications.remindMe')}
            value={!remindersOff}
            onChange={(on) => change({ remindersOff: !on })}
          />
          <AppText variant="small">{t('notifications.remindWhen')}</AppText>
          {warning && <StatusLine text={warning} />}
          {warning && (
            <AppButton
              mode="outlined"
              label={t('notifications.openSettings')}
              onPress={openSettings}
            />
          )}
        </>
      )}
    </TitledSection>
  );
}
