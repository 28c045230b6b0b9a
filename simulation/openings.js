// Starts for a story, each leading to a change that random moves seldom line up.
// Phones 0 and 1 are one worker's, and phone 2 is her colleague's.
const move = (name, details) => ({
  move: name,
  phone: 0,
  pick: 0,
  office: 0,
  worker: 0,
  text: 'Opening words',
  ...details,
});

const calm = move('calm');
const wait = (ms) => move('wait', { ms });
const office = (list, change, more) => move(`office ${list}`, { change, ...more });
const accept = move('tap', { answer: 'yes' });
const decline = move('tap', { answer: 'no' });
const offline = move('signal', { online: false });
const [backUp, restore] = [move('backUpOrRestore'), move('backUpOrRestore')];
const moveJob = (days) => move('move', { days, hours: 1 });
const on = (phone, details) => ({ ...details, phone });

/** Each step settles and is checked before the next, so that none can hide what another missed. */
const steps = (...all) => all.map((step) => [step, calm]);

/** Her second phone gets there first, so the first phone's write changes nothing. */
const onBothPhones = (write) => [offline, write, on(1, write), wait(8000)];

/** The feed's word of `change` is held up, and the outcome of `write`, at a later position, passes it. */
const overtaken = (change, write) => [
  move('badNetwork', { traffic: 'feed', fault: 'slowReply', times: 1 }),
  office('catalog-items', 'add'),
  wait(200),
  change,
  wait(200),
  office('catalog-items', 'add'),
  write,
];

export const OPENINGS = {
  'a job is done and paid': steps(
    accept,
    accept,
    [move('proof'), accept],
    move('raise'),
    move('editWorker'),
  ),
  'an invoice is reopened over a draft': steps(move('invoice', { steps: 5 })),
  'a request for pay leaves the year with its job': steps(
    move('report', { kind: 'extra' }),
    office('extras', 'approve', { pick: 1 }),
    moveJob(-400),
  ),
  'the team reads, and loses, her notes': steps(
    move('editNote'),
    office('jobs', 'addNote'),
    move('note'),
    move('deleteNote'),
    moveJob(1),
  ),
  'a ticket’s photo comes and goes': steps(
    move('afterPhoto'),
    move('editWorker', { worker: 1, maintenanceEnabled: false }),
    move('editWorker', { worker: 1, maintenanceEnabled: true }),
    move('cancel', { pick: 2 }),
  ),
  'a ticket is revived after a year': steps(
    move('afterPhoto'),
    office('tickets', 'moveOn'),
    [move('daysPass', { days: 430 }), move('signIn')],
    office('tickets', 'moveOn'),
  ),
  'she reports on a job that she has just lost': steps(move('moveHouse'), [
    offline,
    ['ticket', 'incident', 'supply', 'extra'].map((kind) => move('report', { kind })),
    move('note'),
    move('reassign'),
    wait(200),
  ]),
  'a company changes while she is out of it': [
    calm,
    move('revokeOrInvite'),
    office('supply-lines', 'fulfil'),
    move('revokeOrInvite'),
    move('signIn'),
    calm,
  ],
  'both of her phones do the same': steps(
    onBothPhones(accept),
    onBothPhones(move('markDone')),
    onBothPhones(move('unblock')),
    [move('daysPass', { days: 4 }), move('editNote')],
  ),
  'an upload is repeated, and one is given up': steps(
    [move('badUpload', { fault: 'duplicate' }), move('proof'), wait(2000)],
    [offline, move('afterPhoto'), move('discardPhoto')],
  ),
  'a note that a firewall refuses is ahead of her answers': [
    move('proxy', { rule: 'firewall' }),
    move('note', { text: 'In ../shed' }),
    move('editNote', { pick: 1 }),
    accept,
    wait(60_000),
    move('answersArrived'),
  ],
  'her request to be released is refused, made again and taken back': steps(
    accept,
    move('cannotMakeIt', { reason: 'fell ill' }),
    move('refuseRelease'),
    move('cannotMakeIt', { reason: 'no bus' }),
    move('raise'),
    move('canMakeIt'),
  ),
  'a restore loses her Accept and the cancel': steps(backUp, accept, move('cancel'), restore),
  'a restore loses the cancel of a job whose Accept is still waiting': [
    [backUp, move('proxy', { rule: 'noWrites' }), accept, wait(8000)],
    [move('cancel'), wait(8000), restore, wait(8000)],
    [calm, move('noAnswerTaken')],
  ],
  'a restore loses a Decline, a new offer and its Accept': steps(
    backUp,
    decline,
    move('reoffer'),
    accept,
    restore,
  ),
  'a restore loses a raise, under which her other phone starts': [
    steps(backUp, accept, move('raise')),
    on(1, offline),
    on(1, accept),
    restore,
  ],
  'her "Got it" overtakes a further change': steps(
    accept,
    move('raise'),
    overtaken(move('raise'), move('gotIt')),
  ),
  'her answer overtakes the job’s move into the past': steps(overtaken(moveJob(-70), decline)),
};
