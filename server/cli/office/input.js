// From what was typed to what the API takes, and from the API's refusals back to what was typed.
import { ERRORS } from '../../../rules/errors.js';
import { readAmount } from '../../../rules/money.js';
import { FINDERS } from './finders.js';
import { readDay, readEnd, readMoment, readStart } from './times.js';

const calendarOf = ({ now, company: { timeZone, locale } }) => ({ now, timeZone, locale });
const day = (typed, office) => readDay(typed, calendarOf(office));

function amount(typed, { company }) {
  const { cents, code } = readAmount(typed, company.currency);
  if (code) throw new Error(ERRORS[code][1]);
  return cents;
}

function count(typed) {
  if (!/^\s*[1-9]\d*\s*$/.test(typed)) throw new Error('Write a whole number above 0.');
  return Number(typed);
}

/** By the name of an option or argument, in the order of reading: each may use those above it. */
const READERS = {
  ...FINDERS,
  start: (typed, office, { job }) => readStart(typed, calendarOf(office), job?.start),
  end: (typed, office, { start, job }) => readEnd(typed, calendarOf(office), start ?? job.start),
  on: (typed, office) => readMoment(typed, calendarOf(office)),
  from: day,
  to: (typed, office, { from }) => readDay(typed, { ...calendarOf(office), from }),
  lastDay: day,
  pay: amount,
  amount,
  limit: count,
};

const time = (instant, office) => office.showTime(instant);
const date = (day, office) => office.showDay(day);

/** The inputs that could have been misread, and how each is printed back. */
const SHOWN = {
  worker: ({ displayName }) => displayName,
  property: ({ name }) => name,
  item: ({ name }) => name,
  start: time,
  end: time,
  on: time,
  from: date,
  to: date,
  lastDay: date,
};

/** The API's fields that the commands call by another name. */
const NAME_OF_FIELD = {
  amountCents: 'amount',
  assigneeId: 'worker',
  displayName: 'name',
  jobId: 'job',
  paidAt: 'on',
  payCents: 'pay',
  propertyId: 'property',
};

/** A command's options and arguments by name, each as `{label, typed}`. */
export function typedInto(command) {
  const options = command.options.map((it) => [
    it.attributeName(),
    { label: it.long, typed: command.getOptionValue(it.attributeName()) },
  ]);
  const args = command.registeredArguments.map((it, at) => [
    it.name(),
    { label: it.name(), typed: command.processedArgs[at] },
  ]);
  return Object.fromEntries([...options, ...args].filter(([, it]) => it.typed !== undefined));
}

const quoted = ({ label, typed }) => `${label} "${[...String(typed)].slice(0, 60).join('')}"`;

export async function readInput(given, office) {
  const input = Object.fromEntries(Object.entries(given).map(([name, it]) => [name, it.typed]));
  for (const [name, read] of Object.entries(READERS).filter(([name]) => name in given)) {
    try {
      const { typed } = given[name];
      const readOne = (it) => read(it, office, input);
      input[name] = await (Array.isArray(typed) ? Promise.all(typed.map(readOne)) : readOne(typed));
    } catch (error) {
      // A finder's message quotes what was typed already.
      throw name in FINDERS ? error : new Error(`${quoted(given[name])}: ${error.message}`);
    }
  }
  return input;
}

/** One line that says what the names, days and times were read as. */
export function readBack(given, input, office) {
  const names = Object.keys(SHOWN).filter((name) => name in given);
  const readings = names.map(
    (name) => `${quoted(given[name])} as ${SHOWN[name](input[name], office)}`,
  );
  return readings.length > 0 && `Read ${readings.join(', ')}.`;
}

function reworded({ code, field, params, message }, { showMoney }) {
  if (code === 'overpayment') return `Only ${showMoney(params.owed)} is still owed.`;
  if (code === 'field_out_of_range' && field.endsWith('Cents'))
    return `It must be from ${showMoney(params.min)} to ${showMoney(params.max)}.`;
  // She was found by name, so she is known here.
  if (code === 'unknown_reference' && field === 'assigneeId')
    return 'She no longer works for the company.';
  return message.replace(`The ${field} `, 'It ');
}

/** A refusal in the command's own words: its option, and amounts as money. */
export function asTyped(error, given, office) {
  const field = error.body?.field;
  const cause = given[NAME_OF_FIELD[field] ?? field];
  return cause ? new Error(`${quoted(cause)}: ${reworded(error.body, office)}`) : error;
}
