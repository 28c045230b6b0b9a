import { deliveryOf } from '../src/stores/selectors/delivery.js';
import { isWaiting, mayHaveArrived } from '../src/services/sync/outbox/items.js';
import { tookEffect } from './model.js';

const PROGRESS = { pending: 0, accepted: 1, declined: 1, in_progress: 2, completed: 3 };

function arrivals({ url, body }, reply) {
  const [sent, answer] = [JSON.parse(body), JSON.parse(reply.data)];
  if (url !== '/batch') return [{ body: sent, status: reply.status, answer }];
  return answer.results.map(({ status, body: result }, at) => ({
    body: sent.writes[at].body,
    status,
    answer: result,
  }));
}

/** Watches every screen and every arrival at the server, and notes each broken promise. */
export function createReferee(model) {
  const taps = [];
  const broken = [];
  const chips = new Map();
  const lastDecided = new Map();
  const check = (holds, promise, detail) =>
    holds || broken.push(`${promise}: ${JSON.stringify(detail)}`);
  const chipKey = (phoneName, userId, jobId) => [phoneName, userId, jobId].join();
  const forgetChip = ({ phoneName, userId, jobId }) =>
    chips.delete(chipKey(phoneName, userId, jobId));

  function watchItems(phone, user, items) {
    const present = new Set();
    for (const item of items.filter(({ kind }) => kind === 'step')) {
      const tap = taps[item.payload.tap];
      present.add(tap);
      tap.shown = true;
      check(tap.userId === user.id, 'an item was shown to another user', tap);
      if (isWaiting(item)) continue;
      if (!tap.told) forgetChip(tap);
      tap.told = mayHaveArrived(item) ? 'may have arrived' : item.refusal.code;
      tap.saidNotDelivered ||= !mayHaveArrived(item);
      tap.wasUnsure ||= mayHaveArrived(item);
    }
    for (const tap of taps) {
      const gone =
        tap.shown && tap.phoneName === phone.name && tap.userId === user.id && !present.has(tap);
      if (gone && !tap.mayGo) check(tookEffect(tap), 'a shown answer vanished', tap);
    }
  }

  function watchCard(phone, user, job, items) {
    if (deliveryOf(job, items)?.standing === 'sent') {
      const { reached } = model.jobs.get(job.id);
      check(reached.has(`${job.payCents} ${job.status}`), 'a card said Sent too soon', job);
    }
    const key = chipKey(phone.name, user.id, job.id);
    if (phone.changingJobId === job.id) return void chips.delete(key);
    const last = chips.get(key);
    const steppedBack =
      last &&
      (job.payCents < last.payCents ||
        (job.payCents === last.payCents && PROGRESS[job.status] < PROGRESS[last.status]));
    // Her other phone's Decline can win over what this one showed.
    const overruled = job.status === 'declined' && job.payCents === last?.payCents;
    check(!steppedBack || overruled, 'a chip stepped back', [last?.status, job.status]);
    chips.set(key, job);
  }

  return {
    taps,
    broken,
    check,
    forgetChip,

    addTap(details) {
      taps.push({ ...details, number: taps.length, place: details.place ?? taps.length });
      return taps.at(-1);
    },

    watchScreen(phone, user, { items, lists }) {
      watchItems(phone, user, items);
      for (const [companyId, { jobs }] of Object.entries(lists)) {
        for (const job of jobs.rows) {
          check(
            job.assigneeId === user.id && job.companyId === companyId,
            'a job crossed over',
            job,
          );
          watchCard(phone, user, job, items);
        }
      }
    },

    watchArrival(request, reply) {
      if (reply.status === 401) return;
      for (const { body, status, answer } of arrivals(request, reply)) {
        const tap = taps[body.tap];
        const isNew = !tap.outcome;
        const expected = model.receive(tap);
        tap.arrived = true;
        const agrees =
          status === 200 ? ['applied', 'same'].includes(expected) : answer.code === expected;
        check(agrees, 'the server and the model differ', {
          expected,
          status,
          code: answer.code,
          tap,
        });
        // An item that she was told "may have arrived" can still be on its way.
        if (!isNew || !tap.outcome || tap.wasUnsure) continue;
        const queue = tap.phoneName + tap.userId;
        check(!(lastDecided.get(queue) > tap.place), 'answers arrived out of order', tap);
        lastDecided.set(queue, tap.place);
      }
    },

    /** Once everything has settled: each answer took effect, or was taken back, or was reported. */
    judgeTaps() {
      for (const tap of taps) {
        if (tap.takenBack) check(!tap.arrived, 'an undone or unsaved answer arrived', tap);
        else if (tap.shown && !tap.mayGo)
          check(tookEffect(tap) || tap.told, 'an answer was lost', tap);
        if (!tap.saidNotDelivered) continue;
        const cause = tap.outcome ?? 'membership_revoked';
        check(!tookEffect(tap) && tap.told === cause, '"not delivered" was false', tap);
      }
    },
  };
}
