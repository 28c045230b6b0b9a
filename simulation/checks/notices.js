import { isDeepStrictEqual } from 'node:util';
import { windowsAt } from '../../rules/feed.js';
import { noticeWords } from '../../src/helpers/wording.js';
import { noticesOf } from '../../src/stores/selectors/notices.js';
import { currentOffer, newsOf } from '../news.js';

// Each phrase is given as its key, and each value as it is stored.
const PLAIN = {
  t: (key, { status } = {}) => [[key].flat()[0], status].filter(Boolean).join(' '),
  format: {
    money: String,
    moment: String,
    date: String,
    dayAndSpan: ({ start, end }) => `${start} to ${end}`,
  },
};

/** The words that the model's news comes to. */
function wordsOf(model, known, { headline, about, changes, isRefused, next }) {
  const valuesOf = (offer) => ({
    property: model.property(offer.propertyId)?.name,
    address: offer.address,
    time: PLAIN.format.dayAndSpan(offer),
    type: `jobType.${offer.type}`,
    pay: offer.payCents,
  });
  const [was, now] = [valuesOf(known.offer), valuesOf(about)];
  return [
    headline && `notice.${headline}`,
    ...changes.map((term) => `job.${term}: notice.was ${was[term]}, notice.now ${now[term]}`),
    isRefused && 'notice.releaseRefused',
    next && `notice.${next}`,
  ].filter(Boolean);
}

/** The offer that she last acted on: by an answer that the office took, by "Got it", or by a `tap` that it refused. */
function knownTo(model, job, userId, tap) {
  const told = job.known.get(userId);
  const known = told && { ...told, offer: model.offer(told.offerId) };
  const tapped = tap && {
    offer: model.offer(tap.offerId),
    status: tap.shownStatus,
    refusal: told?.refusal,
  };
  return tapped && !(known?.offer.at >= tapped.offer.at) ? tapped : known;
}

function checkNotice({ model, check, restores }, { job, phone, tap, notice }) {
  const userId = phone.state.user.id;
  const known = knownTo(model, job, userId, tap);
  // A restore lost the offer that made it hers, so no word may say that the office took it from her.
  const isUnknownToOffice =
    tap?.told === 'not_found' && job.assignee !== userId && !job.known.has(userId);
  const news = known && !isUnknownToOffice ? newsOf(known, job, userId) : undefined;
  const words = notice && noticeWords(notice, PLAIN);
  const said = words ? [words.headline, ...words.lines] : [];
  const detail = { said, news, known, tap };
  // A line about her own refused answer comes last. checks/answers.js holds whether it was refused.
  const refusal = tap && said.pop();
  if (refusal?.includes('delivery.conflict'))
    check(refusal.endsWith(`status.${job.status}`), 'a notice named the wrong status', detail);

  const isOver = ['cancelled', 'reassigned'].includes(news?.headline);
  const isLost = known && !job.offers.some(({ id }) => id === known.offer.id);
  if (notice?.kind === 'restored')
    return check(tap && restores.hasHappened(), 'a notice blamed a restore for nothing', detail);
  if (isLost && !isOver && !isUnknownToOffice)
    return check(
      restores.mayGoUnnoticed(phone, known.offer.at),
      'a notice blamed the office for a restore',
      detail,
    );

  const expected = news ? wordsOf(model, known, news) : notice ? ['notice.undelivered'] : [];
  // A refused answer keeps the name that the house had when she tapped.
  const withNames = (lines) =>
    lines.map((line) => (tap ? line.replace(/^(job.property).*/, '$1') : line));
  const isRight = isDeepStrictEqual(withNames(said), withNames(expected));
  check(isRight, notice ? 'a notice said the wrong thing' : 'she missed an office change', {
    expected,
    ...detail,
  });
  if (!news || !notice) return undefined;
  const { propertyId, start } = notice.terms ?? {};
  const isAbout = propertyId === news.about.propertyId && start === news.about.start;
  return check(isAbout, 'a notice named the wrong house or day', {
    terms: notice.terms,
    ...detail,
  });
}

/** Once all is calm, each job has the notice that the model gives it, line for line, and no other. */
export function checkNotices(world, phone) {
  const screen = phone.services().snapshot();
  const notices = noticesOf(screen);
  const { from } = windowsAt(new Date(world.timeline.now()).toISOString());
  const refusedTaps = screen.items
    .filter(({ refusal }) => refusal && refusal.code !== 'membership_revoked')
    .map(world.answers.tapOf);
  for (const job of world.model.jobs().filter(({ companyId }) => companyId in screen.lists)) {
    const tap = refusedTaps.findLast((it) => it?.jobId === job.id);
    // Of a job from before its lists begin, the phone knows only what the refusal said.
    const { jobs, notices: fromOffice } = screen.lists[job.companyId];
    const isKnown = jobs.byId.has(job.id) || fromOffice.rows.some(({ jobId }) => jobId === job.id);
    const offers = tap && [world.model.offer(tap.offerId), currentOffer(job)];
    if (!isKnown && offers?.some(({ start }) => start < from)) continue;
    checkNotice(world, { job, phone, tap, notice: notices.find(({ key }) => key === job.id) });
  }
}
