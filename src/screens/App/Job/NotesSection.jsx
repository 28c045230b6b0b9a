import { useState } from 'react';
import { View } from 'react-native';
import { canChangeNote } from '../../../../rules/notes';
import AppButton from '../../../components/atoms/AppButton';
import DraftLine from '../../../components/molecules/DraftLine';
import RecordRow from '../../../components/molecules/RecordRow';
import ConfirmDialog from '../../../components/organisms/ConfirmDialog';
import { useMembership } from '../../../hooks/useCompanies';
import { removeDraft, useDraftNames } from '../../../hooks/useDraft';
import { useNow } from '../../../hooks/useNow';
import { queueRecord, useJobNotes } from '../../../hooks/useRecords';
import useI18n from '../../../hooks/view/useI18n';
import { layout } from '../../../styles';
import RecordSection from '../shared/RecordSection';

/** An edit that she began can be opened at any time, since it can still go as a new note. */
function NoteButtons({ note, canChange, onEdit, onDelete }) {
  const { t } = useI18n();
  const hasDraft = useDraftNames().includes(`note/${note.id}`);
  if (!canChange && !hasDraft) return null;
  return (
    <>
      {hasDraft && <DraftLine state="unfinishedEdit" />}
      <View style={layout.wrap}>
        <AppButton mode="plain" label={t('common.edit')} onPress={onEdit} />
        {canChange && (
          <AppButton
            mode="plain"
            color="danger"
            label={t('confirm.deleteNote.label')}
            onPress={onDelete}
          />
        )}
      </View>
    </>
  );
}

/** The thread. `onWrite` gets the note to edit, or none for a new one; without it, it is read-only. */
export default function NotesSection({ job, onWrite }) {
  const { t, format } = useI18n();
  const { userId } = useMembership();
  const { records, state } = useJobNotes(job);
  const changeable = useNow((now) =>
    String(records.filter((note) => canChangeNote(note, { userId, now })).map(({ id }) => id)),
  );
  const [deleting, setDeleting] = useState();

  async function remove({ id, jobId }) {
    if (await queueRecord(job, 'noteDelete', { id, jobId })) removeDraft(`note/${id}`);
  }

  return (
    <RecordSection
      name="notes"
      state={state}
      isEmpty={records.length === 0}
      drafts={[`note/${job.id}`]}
      onAdd={onWrite && (() => onWrite())}
    >
      {records.map((it) => (
        <RecordRow
          key={it.id}
          title={it.authorName ?? t('common.office')}
          detail={[format.moment(it.createdAt), it.editedAt && t('notes.edited')]
            .filter(Boolean)
            .join(' · ')}
          text={it.text}
          delivery={it.delivery}
        >
          {onWrite && (
            <NoteButtons
              note={it}
              canChange={changeable.includes(it.id)}
              onEdit={() => onWrite(it)}
              onDelete={() => setDeleting(it)}
            />
          )}
        </RecordRow>
      ))}
      {deleting && (
        <ConfirmDialog
          {...t('confirm.deleteNote', { returnObjects: true })}
          onConfirm={() => remove(deleting)}
          onClose={() => setDeleting()}
        />
      )}
    </RecordSection>
  );
}
