import i18next from 'i18next';
import { showFailure } from '../helpers/toast';
import { TooLate } from '../services/sync/outbox/outbox';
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

/** `subject` is the job or other record that a write is about; its name and time label it in notices. */
export const writeAbout = (
  { companyId, propertyName, title = propertyName, start },
  kind,
  payload,
) => ({
  kind,
  payload,
  companyId,
  label: start ? [title, start] : [title],
});

export const queueWrite = (...write) =>
  attempt(({ engine }) => engine.enqueue(writeAbout(...write)));
