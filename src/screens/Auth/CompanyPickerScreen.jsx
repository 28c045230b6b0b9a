import ListState from '../../components/molecules/ListState';
import CompanyList from '../../components/organisms/CompanyList';
import useWords from '../../hooks/view/useWords';
import { useCompanies } from '../../hooks/useCompanies';
import { syncNow, useMissingState } from '../../hooks/useList';
import SignOutButton from '../SignOutButton';
import EntryPage from './EntryPage';

export default function CompanyPickerScreen() {
  const { t } = useWords();
  const { companies, choose } = useCompanies();
  const state = useMissingState(companies);
  return (
    <EntryPage heading={t(companies ? 'company.choose' : 'signIn.heading')}>
      {companies ? (
        <CompanyList companies={companies} onChoose={choose} />
      ) : (
        <ListState state={state} onRetry={syncNow} />
      )}
      <SignOutButton />
    </EntryPage>
  );
}
