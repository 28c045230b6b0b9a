/** Every reply of our server carries its time in this header; a captive portal's or a proxy's does not. */
export const OWN_REPLY_HEADER = 'x-crew-field';

/** The app names the version of the protocol that it speaks in this header. Other clients need not. */
export const PROTOCOL_HEADER = 'x-crew-protocol';
export const PROTOCOL = 3;
/** The server answers an older app with 426 `app_too_old`, before it reads the request. */
export const OLDEST_PROTOCOL = 3;

export const BATCH_MAX = 100;

/** How long the server holds `GET /me/changes` open when nothing happens. */
export const POLL_HOLD_MS = 25_000;

export const PAGE_MAX = 1000;

export const RANGE_MAX_DAYS = 731;

/** A status that says nothing about the write itself, which is therefore sent again. */
export const isRetryable = (status) => status === 408 || status === 429 || status >= 500;
