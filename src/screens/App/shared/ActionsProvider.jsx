import { useMemo } from 'react';
import JobDialog from '../../../components/organisms/JobDialog';
import OutboxDialog from '../../../components/organisms/OutboxDialog';
import { ActionsContext } from '../../../core/ActionsContext';
import useJobActions from '../../../hooks/useJobActions';
import useOutboxActions from '../../../hooks/useOutboxActions';
import InCompany from './InCompany';

/** Gives every screen her actions. Their dialogs are drawn here, so that a card can go without taking her text. */
export default function ActionsProvider({ children }) {
  const { actions: jobActions, dialog: jobDialog } = useJobActions();
  const { actions: outboxActions, dialog: outboxDialog } = useOutboxActions();
  const actions = useMemo(() => ({ jobActions, outboxActions }), [jobActions, outboxActions]);
  return (
    <ActionsContext value={actions}>
      {children}
      {jobDialog && (
        <InCompany of={jobDialog.job}>
          <JobDialog {...jobDialog} />
        </InCompany>
      )}
      {outboxDialog && (
        <InCompany of={outboxDialog.losses?.entries[0] ?? {}}>
          <OutboxDialog {...outboxDialog} />
        </InCompany>
      )}
    </ActionsContext>
  );
}
