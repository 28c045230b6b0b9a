import { useState } from 'react';
import { View } from 'react-native';
import { canChangeNote } from '../../../../rules/notes';
import AppButton from '../../../components/atoms/AppButton';
import RecordRow from '../../../components/molecules/RecordRow';
import ConfirmDialog from '../../../components/organisms/ConfirmDialog';
import { useMembership } from '../../../hooks/useCompanies';
import { useNow } from '../../../hooks/useNow';
import { queueRecord, useJobNotes } from '../../../hooks/useRecords';
import useI18n from '../../../hooks/view/useI18n';
import { layout } from '../../../styles';
import RecordSection from '../shared/RecordSection';

/** The thread. `onWrite` gets the note to edit, or none for a new one; without it, it is read-only. */
export default function NotesSection({ job, onWrite }) {
  const { t, format } = useI18n();
  const { userId } = useMembership();
  const { records, state } = useJobNotes(job);
  const changeable = useNow((now) =>
    String(records.filter((note) => canChangeNote(note, { userId, now })).map(({ id }) => id)),
  );
  const [deleting, setDeleting] = useState();

  return (
    <RecordSection
      name="notes"
      state={state}
      isEmpty={records.length === 0}
      draft={`note/${job.id}`}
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
          standing={it.standing}
        >
          {onWrite && changeable.includes(it.id) && (
            <View style={layout.wrap}>
              <AppButton mode="plain" label={t('common.edit')} onPress={() => onWrite(it)} />
              <AppButton
                mode="plain"
                color="danger"
                label={t('confirm.deleteNote.label')}
                onPress={() => setDeleting(it)}
              />
            </View>
          )}
        </RecordRow>
      ))}
      {deleting && (
        <ConfirmDialog
          {...t('confirm.deleteNote', { returnObjects: true })}
          onConfirm={() =>
            queueRecord(job, 'noteDelete', { id: deleting.id, jobId: deleting.jobId })
          }
          onClose={() => setDeleting()}
        />
      )}
    </RecordSection>
  );
}
