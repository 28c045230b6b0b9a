import { CompanyContext } from '../../core/CompanyContext';
import { useWordsOf, WordsContext } from '../../hooks/view/useWords';

/** What is inside belongs to this membership, if there is one, and is worded for its company. */
export default function CompanyScope({ membership, children }) {
  return (
    <CompanyContext value={membership}>
      <WordsContext value={useWordsOf(membership)}>{children}</WordsContext>
    </CompanyContext>
  );
}
