import { canChangeNote } from '../../../../rules/notes';
import { useMembership } from '../../../hooks/useCompanies';
import { useNow } from '../../../hooks/useNow';
import { queueRecord } from '../../../hooks/useRecords';
import useI18n from '../../../hooks/view/useI18n';
import DraftTextDialog from '../shared/DraftTextDialog';

/**
 * Adds a note to the `job` as she found it, or edits `note`. An edit that runs past its 15 minutes
 * becomes a new note, so that her words are not lost.
 */
export default function NoteDialog({ job, jobNow, note, onClose }) {
  const { t } = useI18n();
  const { userId } = useMembership();
  const canEditAt = (now) => Boolean(note) && canChangeNote(note, { userId, now });
  const canEdit = useNow(canEditAt);
  const isTooLate = Boolean(note) && !canEdit;

  function save({ id, text }) {
    if (jobNow?.status === 'cancelled') return { code: 'job_cancelled', field: 'text' };
    return canEditAt(Date.now())
      ? queueRecord(job, 'noteEdit', { id: note.id, jobId: note.jobId, text })
      : queueRecord(job, 'note', { id, jobId: job.id, text });
  }

  const warnings = [!jobNow && t('notes.jobGone'), isTooLate && t('notes.tooLate')];
  return (
    <DraftTextDialog
      name={`note/${(note ?? job).id}`}
      title={t(note ? 'common.edit' : 'notes.add')}
      about={warnings.filter(Boolean).join(' ') || undefined}
      label={t(isTooLate ? 'notes.saveAsNew' : 'common.save')}
      initialText={note?.text}
      onSave={save}
      onClose={onClose}
    />
  );
}
