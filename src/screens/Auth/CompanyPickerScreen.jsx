import ErrorLine from '../../components/molecules/ErrorLine';
import ListState from '../../components/molecules/ListState';
import CompanyList from '../../components/organisms/CompanyList';
import { noticeHeadline } from '../../helpers/wording';
import { useCompanies } from '../../hooks/useCompanies';
import { syncNow, useMissingState } from '../../hooks/useList';
import { useNotices } from '../../hooks/useNotices';
import useI18n from '../../hooks/view/useI18n';
import SignOutButton from '../SignOutButton';
import AuthLayout from './AuthLayout';

export default function CompanyPickerScreen() {
  const i18n = useI18n();
  const { t } = i18n;
  const losses = useNotices().filter(({ kind }) => kind === 'companyLost');
  const { companies, choose } = useCompanies();
  const state = useMissingState(companies);
  return (
    <AuthLayout heading={t(companies ? 'company.choose' : 'signIn.heading')}>
      {losses.map((it) => (
        <ErrorLine key={it.key} text={noticeHeadline(it, i18n)} />
      ))}
      {companies ? (
        <CompanyList companies={companies} onChoose={choose} />
      ) : (
        <ListState state={state} onRetry={syncNow} />
      )}
      <SignOutButton />
    </AuthLayout>
  );
}
