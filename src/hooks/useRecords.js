import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { byFields } from '../../rules/order';
import { isUnsent } from '../services/sync/outbox/items';
import { KINDS } from '../services/sync/outbox/kinds';
import { entryOf } from '../stores/selectors/entries';
import { unreadNotesOf } from '../stores/selectors/notes';
import { useSyncStore } from '../stores/syncStore';
import { attempt, queueWrite, writeAbout } from './attempt';
import { useMembership } from './useCompanies';
import { useFromList, useList } from './useList';

/** The rows of a list that `belongs` picks, oldest first. One with a write still waiting has its `delivery` state. */
export function useRecords(collection, belongs, day) {
  const { companyId } = useMembership();
  const { rows, state } = useList(collection, day);
  const items = useSyncStore((it) => it.items);
  const deliveries = useMemo(() => {
    const own = items.filter(
      (it) =>
        isUnsent(it) && it.companyId === companyId && KINDS[it.kind].collection === collection,
    );
    return new Map(
      own.map((item) => [KINDS[item.kind].recordId(item.payload), entryOf(item).state]),
    );
  }, [items, companyId, collection]);
  return {
    state,
    records: rows
      .filter(belongs)
      .sort(byFields('createdAt', 'id'))
      .map((row) => ({ ...row, delivery: deliveries.get(row.id) })),
  };
}

export const useJobRecords = (collection, job) =>
  useRecords(collection, ({ jobId }) => jobId === job.id, job.day);

/** The job's own notes, and those of the team that works at its property that day. */
export const useJobNotes = (job) =>
  useRecords(
    'notes',
    ({ jobId, propertyId, day }) =>
      jobId === job.id || (propertyId === job.propertyId && day === job.day),
    job.day,
  );

export const useUnreadNotes = (job) =>
  useFromList('notes', (notes) => unreadNotesOf(job, { notes }));

export const queueRecord = (subject, kind, fields) =>
  queueWrite(subject, kind, { id: randomUUID(), ...fields });

/** Queues a new record with the photos that it names. Its kind is also their parent's type. */
export function queueWithPhotos(subject, kind, fields, phase = 'proof') {
  const write = writeAbout(subject, kind, { id: randomUUID(), ...fields });
  const parent = {
    companyId: subject.companyId,
    parentType: kind,
    parentId: write.payload.id,
    phase,
  };
  return attempt(({ engine, photos }) =>
    photos.add(fields.photoIds ?? [], parent, () => engine.enqueue(write)),
  );
}
