import CompanyProvider from '../../../components/atoms/CompanyProvider';
import { useCompanyOf } from '../../../hooks/useCompanies';

/** Shows something that may be another company's, or a lost one's, in that company's zone and currency. */
export default function InCompany({ of: record, children }) {
  return <CompanyProvider membership={useCompanyOf(record)}>{children}</CompanyProvider>;
}
