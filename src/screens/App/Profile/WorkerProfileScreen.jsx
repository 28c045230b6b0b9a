import AppButton from '../../../components/atoms/AppButton';
import PageScrollView from '../../../components/atoms/PageScrollView';
import SwitchRow from '../../../components/atoms/SwitchRow';
import TitledSection from '../../../components/atoms/TitledSection';
import DetailRow from '../../../components/molecules/DetailRow';
import CompanyList from '../../../components/organisms/CompanyList';
import { useAccount } from '../../../hooks/useAccount';
import { useCompanies, useMembership } from '../../../hooks/useCompanies';
import useSettings from '../../../hooks/useSettings';
import useI18n from '../../../hooks/view/useI18n';
import LanguageChoice from '../../LanguageChoice';
import SignOutButton from '../../SignOutButton';
import ScreenLayout from '../shared/ScreenLayout';
import NotificationsSection from './NotificationsSection';

export default function WorkerProfileScreen({ navigation }) {
  const { t } = useI18n();
  const { wifiOnly, change } = useSettings();
  const { user } = useAccount();
  const membership = useMembership();
  const { companies = [], choose } = useCompanies();
  return (
    <ScreenLayout isTab title={t('tabs.profile')}>
      <PageScrollView>
        <TitledSection title={membership.displayName} icon="profile">
          <DetailRow label={t('labels.email')} value={user?.email} />
          <DetailRow label={t('profile.role')} value={t(`role.${membership.role}`)} />
        </TitledSection>
        <TitledSection title={t('company.label')} icon="company">
          <CompanyList companies={companies} activeId={membership.companyId} onChoose={choose} />
        </TitledSection>
        <TitledSection title={t('profile.language')} icon="language">
          <LanguageChoice />
        </TitledSection>
        <NotificationsSection />
        <TitledSection title={t('profile.sending')} icon="outbox">
          <SwitchRow
            label={t('profile.wifiOnly')}
            value={Boolean(wifiOnly)}
            onChange={(on) => change({ wifiOnly: on })}
          />
          <AppButton
            mode="outlined"
            label={t('outbox.title')}
            onPress={() => navigation.navigate('Outbox')}
          />
        </TitledSection>
        <SignOutButton />
      </PageScrollView>
    </ScreenLayout>
  );
}
