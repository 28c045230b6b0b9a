import { useMemo } from 'react';
import { touchesDay } from '../../rules/jobs';
import { byFields } from '../../rules/order';
import { blockProblem } from '../../rules/unavailability';
import { scheduleOf } from '../stores/selectors/schedule';
import { queueWrite } from './attempt';
import { useMembership } from './useCompanies';
import { useFocusDay, useList } from './useList';
import { useToday } from './useNow';
import { useRecords } from './useRecords';

/** Accepting a job lifts the blocks on its days, so one that waits in the outbox already hides them. */
export function blocksInForce({ jobs, blockedDays }) {
  const { committed } = scheduleOf(jobs);
  return blockedDays.rows.filter(({ date }) => !committed.some((job) => touchesDay(job, date)));
}

const isInMonth = (day, month) => day.slice(0, 7) === month.slice(0, 7);
const isOnTheAgenda = ({ status }) => status !== 'cancelled' && status !== 'declined';

/** One month's jobs and blocked days. */
export default function useAgenda(month) {
  const { companyId } = useMembership();
  const today = useToday();
  const jobs = useList('jobs', month);
  const { records, state } = useRecords('blockedDays', ({ date }) => isInMonth(date, month), month);
  useFocusDay(month);

  const { byDay } = scheduleOf(jobs);
  const jobsByDay = useMemo(() => {
    const days = [...byDay].filter(([day]) => isInMonth(day, month));
    return new Map(days.map(([day, all]) => [day, all.filter(isOnTheAgenda)]));
  }, [byDay, month]);
  const blocks = blocksInForce({ jobs, blockedDays: { rows: records } }).sort(byFields('date'));

  return {
    jobsByDay,
    blocks,
    state: state === 'ready' ? jobs.state : state,
    /** The code of what keeps her from blocking or freeing this day, if anything does. */
    problemWith: (date) => blockProblem(date, { today, jobs: jobs.rows }),
    // The day is a new block's id, so that her two phones mean the same block.
    block: ({ date, id = date, reason }) =>
      queueWrite({ companyId }, 'block', { id, date, reason }),
    unblock: ({ id, date }) => queueWrite({ companyId }, 'unblock', { id, date }),
  };
}
