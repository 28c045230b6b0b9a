import { useState } from 'react';
import { View } from 'react-native';
import { canChangeNote, noteForm } from '../../../../rules/notes';
import AppButton from '../../../components/atoms/AppButton';
import RecordRow from '../../../components/molecules/RecordRow';
import ConfirmDialog from '../../../components/organisms/ConfirmDialog';
import TextDialog from '../../../components/organisms/TextDialog';
import { useMembership } from '../../../hooks/useCompanies';
import { useNow } from '../../../hooks/useNow';
import { queueRecord, useJobRecords } from '../../../hooks/useRecords';
import useI18n from '../../../hooks/view/useI18n';
import { layout } from '../../../styles';
import RecordSection from '../shared/RecordSection';

export default function NotesSection({ job, readOnly }) {
  const { t, format } = useI18n();
  const { userId } = useMembership();
  const { records, state } = useJobRecords('notes', job);
  const changeable = useNow((now) =>
    String(records.filter((note) => canChangeNote(note, { userId, now })).map(({ id }) => id)),
  );
  const [asking, setAsking] = useState();
  const close = () => setAsking();
  const { kind, note } = asking ?? {};
  const queue = (fields) =>
    queueRecord(job, kind, { jobId: job.id, ...(note && { id: note.id }), ...fields });

  return (
    <RecordSection
      name="notes"
      state={state}
      isEmpty={records.length === 0}
      onAdd={!readOnly && (() => setAsking({ kind: 'note' }))}
    >
      {records.map((it) => (
        <RecordRow
          key={it.id}
          title={it.authorName}
          detail={[format.moment(it.createdAt), it.editedAt && t('notes.edited')]
            .filter(Boolean)
            .join(' · ')}
          text={it.text}
          standing={it.standing}
        >
          {!readOnly && changeable.includes(it.id) && (
            <View style={layout.wrap}>
              <AppButton
                mode="plain"
                label={t('common.edit')}
                onPress={() => setAsking({ kind: 'noteEdit', note: it })}
              />
              <AppButton
                mode="plain"
                color="danger"
                label={t('confirm.deleteNote.label')}
                onPress={() => setAsking({ kind: 'noteDelete', note: it })}
              />
            </View>
          )}
        </RecordRow>
      ))}
      {kind === 'noteDelete' && (
        <ConfirmDialog
          {...t('confirm.deleteNote', { returnObjects: true })}
          onConfirm={() => queue()}
          onClose={close}
        />
      )}
      {kind && kind !== 'noteDelete' && (
        <TextDialog
          title={t(note ? 'common.edit' : 'notes.add')}
          schema={noteForm}
          initialText={note?.text}
          confirm={{ label: t('common.save') }}
          onSave={queue}
          onClose={close}
        />
      )}
    </RecordSection>
  );
}
