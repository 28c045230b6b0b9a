import i18next from 'i18next';
import { showFailure } from '../helpers/toast';
import { report } from '../services/device/crashReports';
import { NotSaved } from '../services/storage/records';
import { TooLate } from '../services/sync/outbox/corrections';
import { currentServices } from '../stores/sessionStore';

function explanationOf(error) {
  if (error instanceof TooLate) return 'errors.too_late';
  if (error instanceof NotSaved) return 'errors.not_saved';
  report(error);
  return 'errors.unknown';
}

/** Runs a change on the signed-in services and tells whether it was stored. If not, she is told why. */
export async function attempt(change) {
  try {
    await change(currentServices());
    return true;
  } catch (error) {
    showFailure(i18next.t(explanationOf(error)));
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

export const queueWrite = (subject, kind, payload) =>
  attempt(({ engine }) => engine.enqueue(writeAbout(subject, kind, payload)));
