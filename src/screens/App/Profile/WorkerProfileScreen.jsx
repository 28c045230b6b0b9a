import Scroller from '../../../components/atoms/Scroller';
import TapButton from '../../../components/atoms/TapButton';
import TitledSection from '../../../components/atoms/TitledSection';
import Toggle from '../../../components/atoms/Toggle';
import FactRow from '../../../components/molecules/FactRow';
import CompanyList from '../../../components/organisms/CompanyList';
import useWords from '../../../hooks/view/useWords';
import { useAccount } from '../../../hooks/useAccount';
import { useCompanies, useMembership } from '../../../hooks/useCompanies';
import useSettings from '../../../hooks/useSettings';
import LanguageChoice from '../../LanguageChoice';
import SignOutButton from '../../SignOutButton';
import Frame from '../shared/Frame';

export default function WorkerProfileScreen({ navigation }) {
  const { t } = useWords();
  const { wifiOnly, change } = useSettings();
  const { user } = useAccount();
  const membership = useMembership();
  const { companies = [], choose } = useCompanies();
  return (
    <Frame isTab title={t('tabs.profile')}>
      <Scroller>
        <TitledSection title={membership.displayName} icon="profile">
          <FactRow label={t('labels.email')} value={user?.email} />
          <FactRow label={t('profile.role')} value={t(`role.${membership.role}`)} />
        </TitledSection>
        <TitledSection title={t('company.label')} icon="company">
          <CompanyList companies={companies} activeId={membership.companyId} onChoose={choose} />
        </TitledSection>
        <TitledSection title={t('profile.language')} icon="language">
          <LanguageChoice />
        </TitledSection>
        <TitledSection title={t('profile.sending')} icon="outbox">
          <Toggle
            label={t('profile.wifiOnly')}
            value={Boolean(wifiOnly)}
            onChange={(on) => change({ wifiOnly: on })}
          />
          <TapButton
            mode="outlined"
            label={t('outbox.title')}
            onPress={() => navigation.navigate('Outbox')}
          />
        </TitledSection>
        <SignOutButton />
      </Scroller>
    </Frame>
  );
}
