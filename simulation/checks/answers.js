import {
  isInLine,
  isOfLostCompany,
  isWaiting,
  mayHaveArrived,
} from '../../src/services/sync/outbox/items.js';
import { deliveryOf } from '../../src/stores/selectors/delivery.js';
import { tookEffect } from '../model.js';

const PROGRESS = { pending: 0, accepted: 1, declined: 1, in_progress: 2, completed: 3 };

/** Follows each tap on a job from her screen to the server, and holds both against the model. */
export function watchAnswers(model, check) {
  const taps = [];
  const chips = new Map();
  const lastDecided = new Map();
  const tapOf = (item) => taps[item.payload?.tap];
  const chipKey = (phoneName, userId, jobId) => [phoneName, userId, jobId].join();
  const forgetChip = ({ phoneName, userId, jobId }) =>
    chips.delete(chipKey(phoneName, userId, jobId));
  // Until a phone hears of a restore or a re-hire, what it was told before still stands.
  const isUnsettled = (tap) => tap.wasUndoneByRestore || tap.wasRehired;

  function watchItem(user, item, tap) {
    check(tap.userId === user.id, 'an item was shown to another user', tap);
    tap.wasSetAside ||= isWaiting(item) && !isInLine(item);
    if (isWaiting(item)) return;
    if (tap.told !== item.refusal.code) forgetChip(tap);
    tap.told = item.refusal.code;
    tap.wasUnsure ||= mayHaveArrived(item);
    if (mayHaveArrived(item) || isUnsettled(tap)) return;
    const outcome = model.outcomeOf(tap);
    // With no status, it was the phone that stopped it: for a lost company, or at a restore.
    const isByPhone = isOfLostCompany(item) || !item.refusal.status;
    const isTrue = isByPhone ? !tookEffect(outcome) : outcome === tap.told;
    check(isTrue, '"not delivered" was false', { tap, outcome });
  }

  function watchWording(job, screen) {
    const { state, slot } = deliveryOf(job, screen) ?? {};
    const tap = tapOf(screen.items.find((item) => item.slot === slot) ?? {});
    if (state === 'sent') check(model.hasReached(job), 'a card said Sent too soon', job);
    if (state === 'unsent' || state === 'blocked')
      check(!tap.arrived, 'a card said Not sent yet of what had arrived', tap);
    if (state === 'refused' && !isUnsettled(tap))
      check(!tookEffect(model.outcomeOf(tap)), 'a card said Not delivered of what was', tap);
  }

  function watchChip(phone, user, job) {
    const key = chipKey(phone.name, user.id, job.id);
    if (phone.isCorrecting || phone.hasMissedARestore) return void chips.delete(key);
    const last = chips.get(key);
    const isSameOffer = job.offeredAt === last?.offeredAt;
    const steppedBack =
      job.offeredAt < last?.offeredAt ||
      (isSameOffer && PROGRESS[job.status] < PROGRESS[last.status]);
    // Her other phone's Decline can win over what this one showed.
    const overruled = isSameOffer && job.status === 'declined';
    // A raise asks her again, though her Decline is still on its way.
    const isAskedAgain = last?.status === 'declined' && job.offerId !== last.offerId;
    check(!steppedBack || overruled || (isSameOffer && isAskedAgain), 'a chip stepped back', [
      last,
      job,
    ]);
    chips.set(key, job);
  }

  return {
    taps,
    tapOf,
    forgetChip,

    addTap(details) {
      taps.push({ ...details, number: taps.length, place: details.place ?? taps.length });
      return taps.at(-1);
    },

    onScreen(phone, user, screen) {
      for (const item of screen.items.filter(tapOf)) watchItem(user, item, tapOf(item));
      for (const [companyId, { jobs }] of Object.entries(screen.lists)) {
        for (const job of jobs.rows) {
          check(
            job.assigneeId === user.id && job.companyId === companyId,
            'a job crossed over',
            job,
          );
          watchWording(job, screen);
          watchChip(phone, user, job);
        }
      }
    },

    onArrival({ body, status, answer }) {
      const tap = taps[body.tap];
      if (!tap) return;
      const isNew = !model.outcomeOf(tap);
      const expected = model.receive(tap);
      tap.arrived = true;
      const agrees = status === 200 ? tookEffect(expected) : answer.code === expected;
      check(agrees, 'the server and the model differ', {
        expected,
        status,
        code: answer.code,
        tap,
      });
      // An item that she was told "may have arrived" can still be on its way.
      if (!isNew || !model.outcomeOf(tap) || tap.wasUnsure || isUnsettled(tap)) return;
      // One that was set aside keeps its order only among the answers to its own job.
      const queue = tap.phoneName + tap.userId;
      for (const line of tap.wasSetAside ? [queue + tap.jobId] : [queue + tap.jobId, queue]) {
        check(!(lastDecided.get(line) > tap.place), 'answers arrived out of order', tap);
        lastDecided.set(line, tap.place);
      }
    },

    /** Runs the model's `restore`, and notes the taps that it makes the office forget. */
    onRestore(restore) {
      const before = taps.map(model.outcomeOf);
      restore();
      for (const tap of taps.filter((it) => before[it.number] && !model.outcomeOf(it))) {
        tap.wasUndoneByRestore = true;
        tap.isOwedAgain ||= tookEffect(before[tap.number]);
      }
    },

    /** Once everything has settled. `keptCopies` tells whether a phone had every chance to keep its sent steps. */
    judge(keptCopies) {
      for (const tap of taps) {
        if (tap.takenBack) check(!tap.arrived, 'an undone or unsaved answer arrived', tap);
        // One that was refused when it went again stays so, even if a further restore undoes the cause.
        if (tap.isOwedAgain && !tap.told && !tap.seemedVoid && keptCopies(tap.phoneName))
          check(model.outcomeOf(tap), 'an answer that a restore lost was not sent again', tap);
      }
    },
  };
}
