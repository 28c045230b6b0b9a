import { useEffect, useState } from 'react';
import AppButton from '../../../components/atoms/AppButton';
import TitledSection from '../../../components/atoms/TitledSection';
import RecordRow from '../../../components/molecules/RecordRow';
import { queueWrite } from '../../../hooks/attempt';
import { useJobNotes, useUnreadNotes } from '../../../hooks/useRecords';
import useI18n from '../../../hooks/view/useI18n';

/**
 * The office's unread notes, which stay at the top of the page until she leaves it. Opening the page
 * marks them read. One that arrives later waits for "Got it", since she may not be looking.
 */
export default function OfficeNotes({ job }) {
  const { t, format } = useI18n();
  const { records } = useJobNotes(job);
  const [shownIds, setShownIds] = useState([]);
  const unread = useUnreadNotes(job);
  const newIds = unread.map(({ id }) => id).filter((id) => !shownIds.includes(id));
  if (newIds.length > 0) setShownIds([...shownIds, ...newIds]);
  const shown = records.filter(({ id }) => shownIds.includes(id));

  const markRead = () =>
    unread.forEach(({ id, jobId }) => queueWrite(job, 'noteRead', { id, jobId }));
  const [markReadAtOpening] = useState(() => markRead);
  useEffect(markReadAtOpening, [markReadAtOpening]);

  if (shown.length === 0) return null;
  return (
    <TitledSection title={t('notes.fromOffice')} icon="notes">
      {shown.map(({ id, createdAt, text }) => (
        <RecordRow key={id} title={format.moment(createdAt)} text={text} />
      ))}
      {unread.length > 0 && (
        <AppButton mode="outlined" label={t('notice.gotIt')} onPress={markRead} />
      )}
    </TitledSection>
  );
}
