// What keeps this phone and the office from hearing each other, and needs her to act.
import { hasTakenEffect, isSilent, isStuck } from '../../../services/sync/outbox/items.js';

const alone = (id, more) => ({ id, group: id, keys: [id], ...more });

const signedOutTopic = ({ reason, unsent }) =>
  alone('signedOut', {
    words: ({ t }) => ({
      headline: t('notifications.signedOut'),
      subject: t(
        reason === 'membership_revoked' ? 'notifications.noCompany' : 'notifications.signIn',
      ),
      lines: [unsent > 0 && t('notifications.leftUnsent', { count: unsent })],
    }),
  });

const TOO_OLD_TOPIC = alone('appTooOld', {
  words: ({ t }) => ({ headline: t('banner.appTooOld'), subject: t('notifications.tooOld') }),
});

const stuckTopic = (items) =>
  alone('stuck', {
    keys: items.map(({ slot }) => `stuck/${slot}`),
    link: { screen: 'Outbox' },
    words: ({ t }) => ({
      headline: t('notifications.stuck', { count: items.length }),
      subject: t('notifications.seeOutbox'),
    }),
  });

export function troublesOf({ ended, state: { items, lists, problem } }) {
  const stuck = items.filter(
    (item) => isStuck(item) && !isSilent(item) && !hasTakenEffect(item, lists),
  );
  return [
    ended && signedOutTopic(ended),
    problem === 'appTooOld' && TOO_OLD_TOPIC,
    stuck.length > 0 && stuckTopic(stuck),
  ].filter(Boolean);
}
