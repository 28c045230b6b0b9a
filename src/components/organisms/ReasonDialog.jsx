import { useState } from 'react';
import { declineForm, releaseForm } from '../../../rules/jobs';
import { describeNotice } from '../../../rules/notices';
import { NOTICE_TONES } from '../../core/theme';
import { noticeHeadline, offerWords } from '../../helpers/wording';
import useAnnouncement from '../../hooks/view/useAnnouncement';
import useI18n from '../../hooks/view/useI18n';
import StatusLine from '../molecules/StatusLine';
import TermChanges from '../molecules/TermChanges';
import TextDialog from './TextDialog';

const QUICK_REASONS = ['ill', 'otherJob', 'noTransport'];
const PURPOSES = {
  decline: { schema: declineForm, title: 'answer.declineTitle', label: 'answer.decline' },
  release: { schema: releaseForm, title: 'release.title', label: 'release.send' },
};

/** What happened to the job since the dialog opened, as the props of a StatusLine. */
function newsOf(job, jobNow, i18n) {
  if (jobNow?.updatedAt === job.updatedAt) return undefined;
  const notice = describeNotice({ known: job, job: jobNow ?? null });
  if (notice) {
    const { icon, color } = NOTICE_TONES[notice.kind];
    return { icon, color, text: noticeHeadline(notice, i18n) };
  }
  const { status } = jobNow;
  if (status !== job.status)
    return { text: i18n.explain({ code: 'status_conflict', params: { status } }) };
}

/**
 * Asks why she declines a job, or cannot make one that she accepted. If the office changes the job
 * meanwhile, it shows how and keeps her text, and her answer is to the terms that it now shows.
 */
export default function ReasonDialog({ name, job, jobNow, reason, onConfirm, onClose }) {
  const i18n = useI18n();
  const { t } = i18n;
  const { schema, title, label } = PURPOSES[name];
  // Her own answer changes the job just before the dialog closes, and that is no news to her.
  const [answered, setAnswered] = useState();
  const shown = answered ?? jobNow;
  const news = newsOf(job, shown, i18n);
  const announcement = useAnnouncement(news?.text);
  const canAnswer = shown?.status === job.status;

  async function save(text) {
    setAnswered(shown);
    const isSaved = await onConfirm(shown, text);
    if (!isSaved) setAnswered(undefined);
    return isSaved;
  }

  return (
    <TextDialog
      title={t(title)}
      about={offerWords(canAnswer ? shown : job, i18n)}
      schema={schema}
      initialText={reason}
      suggestions={QUICK_REASONS.map((it) => t(`answer.${it}`))}
      confirm={{ label: t(label), color: 'danger', ...(!canAnswer && { disabled: true }) }}
      onSave={save}
      onClose={onClose}
    >
      {news && <StatusLine {...announcement} {...news} />}
      {shown && <TermChanges known={job} job={shown} />}
    </TextDialog>
  );
}
