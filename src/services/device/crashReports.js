import Bugsnag from '@bugsnag/expo';
import { ACCESS_FIELDS } from '../../../rules/properties';

const SECRET_KEYS = [...ACCESS_FIELDS, /password|token|authorization|codeVerifier/i];

/** Starts only with a key. Requests and console output, which can quote anything, leave no breadcrumb. */
export function startCrashReports({ apiKey, endpoints }) {
  if (!apiKey) return;
  Bugsnag.start({
    apiKey,
    ...(endpoints && { endpoints }),
    redactedKeys: SECRET_KEYS,
    enabledBreadcrumbTypes: ['state', 'error'],
    logger: null,
  });
}

/** Ids only: no name or email. */
export function identify({ userId, companyId }) {
  if (!Bugsnag.isStarted()) return;
  Bugsnag.setUser(userId);
  Bugsnag.addMetadata('company', { id: companyId ?? null });
}

export function report(error) {
  if (Bugsnag.isStarted()) Bugsnag.notify(error);
}
