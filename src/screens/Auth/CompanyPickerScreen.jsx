import ListState from '../../components/molecules/ListState';
import CompanyList from '../../components/organisms/CompanyList';
import { useCompanies } from '../../hooks/useCompanies';
import { syncNow, useMissingState } from '../../hooks/useList';
import useI18n from '../../hooks/view/useI18n';
import SignOutButton from '../SignOutButton';
import AuthLayout from './AuthLayout';

export default function CompanyPickerScreen() {
  const { t } = useI18n();
  const { companies, choose } = useCompanies();
  const state = useMissingState(companies);
  return (
    <AuthLayout heading={t(companies ? 'company.choose' : 'signIn.heading')}>
      {companies ? (
        <CompanyList companies={companies} onChoose={choose} />
      ) : (
        <ListState state={state} onRetry={syncNow} />
      )}
      <SignOutButton />
    </AuthLayout>
  );
}
