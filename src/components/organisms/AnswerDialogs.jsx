import useWords from '../../hooks/view/useWords';
import DeclineDialog from './DeclineDialog';
import Question from './Question';
import TextPrompt from './TextPrompt';

/** The dialog for what she is `asking` to do: give a reason, edit an entry, or confirm. */
export default function AnswerDialogs({ asking, onClose }) {
  const { t } = useWords();
  if (!asking) return null;
  const { about, job, entry, go } = asking;
  if (about === 'decline') return <DeclineDialog job={job} onSave={go} onClose={onClose} />;
  if (about === 'edit') {
    return (
      <TextPrompt
        title={t('common.edit')}
        about={entry.title}
        schema={entry.textForm}
        initialText={entry.text ?? ''}
        confirm={{ label: t('common.save') }}
        onSave={go}
        onClose={onClose}
      />
    );
  }
  return (
    <Question {...t(`ask.${about}`, { returnObjects: true })} onConfirm={go} onClose={onClose} />
  );
}
