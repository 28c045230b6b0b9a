import { POSITION_HEADER } from '../rules/feed.js';
import { signIn, workerCaller } from '../server/client/worker.js';
import { HOUR } from '../server/test/support/company.js';
import { watchAnswers } from './checks/answers.js';
import { watchOutcomes } from './checks/outcomes.js';
import { watchQueues } from './checks/queues.js';
import { watchRestores } from './checks/restores.js';
import { addFirstRecords } from './firstRecords.js';
import { createModel } from './model.js';
import { createStage } from './stage.js';

/** Each write that a request carried, with what the server made of it. */
function arrivalsIn({ url, headers, text }, reply) {
  if (reply.status === 401) return [];
  const [sent, answer] = [JSON.parse(text), JSON.parse(reply.data)];
  if (url !== '/batch')
    return [
      {
        id: headers['Idempotency-Key'] ?? sent.id,
        path: url,
        body: sent,
        status: reply.status,
        cursor: reply.headers[POSITION_HEADER],
        answer,
      },
    ];
  return answer.results.map(({ id, status, position, body }, at) => ({
    id,
    path: sent.writes[at].path,
    body: sent.writes[at].body,
    status,
    cursor: position,
    answer: body,
  }));
}

/** Two companies; one worker in both with two phones, and one in the first with her own. */
export async function createWorld(realServer) {
  const broken = [];
  function check(holds, promise, detail) {
    if (!holds) broken.push(`${promise}: ${JSON.stringify(detail)}`);
    return holds;
  }
  // The "Got it" taps, by their path and version.
  const acknowledgements = new Map();

  const stage = createStage(realServer, (request, reply, feedRows) => {
    for (const arrival of arrivalsIn(request, reply)) {
      answers.onArrival(arrival);
      queues.onArrival(arrival);
      outcomes.onArrival(arrival, feedRows);
      if (arrival.path === '/photos' && arrival.status < 300) model.addPhoto(arrival.body);
      const seen = acknowledgements.get(arrival.path + arrival.body.updatedAt);
      if (seen && arrival.status === 200) model.see(seen);
    }
  });
  const model = createModel(stage.timeline.now);
  const answers = watchAnswers(model, check);
  const queues = watchQueues(check);
  const outcomes = watchOutcomes(check);
  const restores = watchRestores(model, answers, check, stage.timeline.now);
  const offices = [await stage.addCompany('A'), await stage.addCompany('B')];
  offices.forEach(({ property }) => model.setProperty(property));
  const workers = [{ seats: new Map() }, { seats: new Map() }];
  const world = {
    ...stage,
    model,
    answers,
    queues,
    restores,
    // The last time that the server changed with no word to the phones. They learn of it at their next poll.
    silentChangeAt: 0,
    acknowledgements,
    check,
    broken,
    offices,
    workers,
    phones: [],
  };

  world.officeOf = ({ companyId }) => offices.find(({ id }) => id === companyId);
  world.isEmployed = (worker) => offices.some(({ id }) => model.isMember(worker.id, id));

  world.hire = async (office, worker) => {
    const elsewhere = [...worker.seats.keys()].some((other) => other !== office);
    const again = () => office.hire({ email: worker.email }, { password: worker.password });
    const seat = await (!worker.id ? office.hire() : elsewhere ? office.hireAlso(worker) : again());
    Object.assign(worker, { id: seat.id, email: seat.email, password: seat.password });
    worker.seats.set(office, seat);
    model.join(worker.id, office.id);
    for (const tap of answers.taps)
      tap.wasRehired ||= tap.userId === worker.id && tap.companyId === office.id;
  };

  /** The worker on a device that is none of the phones. */
  world.elsewhere = async (office, { email, password }) =>
    workerCaller(
      stage.transport,
      (await signIn(stage.transport, email, password)).token,
      office.id,
    );

  world.assign = async (office, worker) => {
    const terms = { startsIn: (model.jobs().length + 1) * HOUR, payCents: 10_000 };
    const job = await office.assign(worker, terms);
    model.assign(job);
    return job;
  };

  world.signInOn = async (phone, worker) => {
    if (!phone.account || !world.isEmployed(worker)) return;
    phone.mayHaveLostCopies ||= Boolean(phone.engine());
    Object.assign(phone, { worker, isAsleep: false }).users.add(worker);
    await stage.signIn(phone, worker);
    await stage.timeline.advance(300);
  };

  world.setAsleep = (phone, isAsleep) => {
    phone.isAsleep = isAsleep;
    phone.services()?.[isAsleep ? 'sleep' : 'wake']();
  };

  function watch(...screen) {
    answers.onScreen(...screen);
    queues.onScreen(...screen);
    restores.onScreen(...screen);
  }

  const seats = [
    [0, 0],
    [1, 0],
    [0, 1],
  ].map(([office, worker]) => [offices[office], workers[worker]]);
  for (const seat of seats) await world.hire(...seat);
  const jobs = [];
  for (const seat of [...seats, seats[0]]) jobs.push(await world.assign(...seat));
  await addFirstRecords(offices[0], await world.elsewhere(offices[0], workers[0]), jobs[0]);
  for (const [name, worker] of [workers[0], workers[0], workers[1]].entries()) {
    const phone = await stage.addPhone({ watch });
    // So that a change which nobody recorded is not mended behind the checks' backs.
    phone.network.hasSafetyNet = false;
    world.phones.push(Object.assign(phone, { name, users: new Set() }));
    await world.signInOn(phone, worker);
  }
  return world;
}
