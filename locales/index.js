const { ERRORS } = require('../rules/errors.js');

// In English, a form shows the very message that the server sends.
const refusals = {
  errors: Object.fromEntries(Object.entries(ERRORS).map(([code, [, text]]) => [code, text])),
};

/** One file per area of the app. Each has its own sections, and may add to `errors`. */
const joined = (...areas) =>
  Object.assign({}, ...areas, { errors: Object.assign({}, ...areas.map((it) => it.errors)) });

exports.WORDS = {
  en: joined(
    refusals,
    require('./en/common.json'),
    require('./en/account.json'),
    require('./en/answering.json'),
    require('./en/notifications.json'),
    require('./en/work.json'),
  ),
  pt: joined(
    require('./pt/refusals.json'),
    require('./pt/common.json'),
    require('./pt/account.json'),
    require('./pt/answering.json'),
    require('./pt/notifications.json'),
    require('./pt/work.json'),
  ),
};
