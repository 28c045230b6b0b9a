import { useState } from 'react';
import { View } from 'react-native';
import { canChangeNote, noteForm } from '../../../../rules/notes';
import TapButton from '../../../components/atoms/TapButton';
import RecordRow from '../../../components/molecules/RecordRow';
import Question from '../../../components/organisms/Question';
import TextPrompt from '../../../components/organisms/TextPrompt';
import useWords from '../../../hooks/view/useWords';
import { useMembership } from '../../../hooks/useCompanies';
import { useNow } from '../../../hooks/useNow';
import { queueRecord, useJobRecords } from '../../../hooks/useRecords';
import { layout } from '../../../styles';
import RecordSection from '../shared/RecordSection';

export default function NotesSection({ job, readOnly }) {
  const { t, format } = useWords();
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
              <TapButton
                mode="plain"
                label={t('common.edit')}
                onPress={() => setAsking({ kind: 'noteEdit', note: it })}
              />
              <TapButton
                mode="plain"
                color="danger"
                label={t('ask.deleteNote.label')}
                onPress={() => setAsking({ kind: 'noteDelete', note: it })}
              />
            </View>
          )}
        </RecordRow>
      ))}
      {kind === 'noteDelete' && (
        <Question
          {...t('ask.deleteNote', { returnObjects: true })}
          onConfirm={() => queue()}
          onClose={close}
        />
      )}
      {kind && kind !== 'noteDelete' && (
        <TextPrompt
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
