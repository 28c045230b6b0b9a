import i18next from 'i18next';
import { showFailure } from '../helpers/toast';
import { TooLate } from '../services/sync/outbox';
import { useSessionStore } from '../stores/sessionStore';

/** Runs a change on the signed-in services and tells whether it was stored. If not, she is told why. */
export async function attempt(change) {
  try {
    await change(useSessionStore.getState().services);
    return true;
  } catch (error) {
    showFailure(i18next.t(error instanceof TooLate ? 'errors.too_late' : 'errors.not_saved'));
    return false;
  }
}

/** Queues a write about `subject`, a job or another record, whose name and time label it in notices. */
export const queueWrite = (
  kind,
  payload,
  { companyId, propertyName, title = propertyName, start },
) =>
  attempt(({ engine }) =>
    engine.enqueue({ kind, payload, companyId, label: start ? [title, start] : [title] }),
  );
