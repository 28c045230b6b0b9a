// Every AsyncStorage key. A user's keys hold her id, so another user's values are never read.
export const FORMAT_KEY = 'format';
// The first release kept one set of settings for the whole phone.
export const UNOWNED_SETTINGS_KEY = 'settings';
export const LAST_SESSION_KEY = 'last-session';
// The news that she has been told of. It outlives a session, to say once that she was signed out.
export const TOLD_KEY = 'told';

export const outboxPrefix = (userId) => `outbox/${userId}/`;
export const PHOTOS_PREFIX = 'photos/';
export const DRAFTS_PREFIX = 'drafts/';
export const SETTINGS_PREFIX = 'settings/';
export const sentStepsKey = (userId) => `sent/${userId}`;
export const companiesKey = (userId) => `companies/${userId}`;
/** Outlives a sign-out, so that her next sign-in can tell that the server was restored. */
export const cursorKey = (userId) => `cursor/${userId}`;
export const restoreKey = (userId) => `restore/${userId}`;

/** Copies of what the server holds. They go when a session ends; the keys above stay. */
export const COPIES_PREFIX = 'copy/';
export const listsPrefix = (userId) => `${COPIES_PREFIX}${userId}/lists/`;
export const membershipsKey = (userId) => `${COPIES_PREFIX}${userId}/memberships`;
export const archiveKey = (userId) => `${COPIES_PREFIX}${userId}/archive`;
export const accessKey = (userId) => `${COPIES_PREFIX}${userId}/access`;
