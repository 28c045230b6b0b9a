import { CompanyContext } from '../../core/CompanyContext';
import { useI18nFor, I18nContext } from '../../hooks/view/useI18n';

/** What is inside belongs to this membership, if there is one, and is worded for its company. */
export default function CompanyProvider({ membership, children }) {
  return (
    <CompanyContext value={membership}>
      <I18nContext value={useI18nFor(membership)}>{children}</I18nContext>
    </CompanyContext>
  );
}
