import { useContext, useState } from 'react';
import { deliveryWords } from '../../helpers/wording';
import { NewTermsContext } from '../../hooks/view/useArrangement';
import useI18n from '../../hooks/view/useI18n';
import AppText from '../atoms/AppText';
import AnswerButtons from '../molecules/AnswerButtons';
import AnswerStatus from '../molecules/AnswerStatus';
import StatusLine from '../molecules/StatusLine';
import TermChanges from '../molecules/TermChanges';

/** A card always has one line for a warning, so that it need not grow when one appears. */
const NO_WARNING = ['\u00A0'];

/** Whether the card's chip or text already says what her latest write was. */
const isShown = (job, { action, cause }) =>
  !cause && (action === 'release' ? Boolean(job.releaseReason) : action === job.status);

function warningsOf({ job, overdue, clashes, unreadNotes, delivery }, i18n) {
  const { t } = i18n;
  const warnings = [
    job.status === 'pending' && delivery && deliveryWords(delivery, i18n),
    overdue && t('schedule.overdue'),
    clashes && t('schedule.overlap'),
    unreadNotes > 0 && t('schedule.unreadNotes', { count: unreadNotes }),
  ].filter(Boolean);
  return warnings.length > 0 || job.status === 'declined' ? warnings : NO_WARNING;
}

/** What she should know before she answers a job, then the buttons, or whether the office has her answer. */
export default function JobAnswer({ answer, actions }) {
  const i18n = useI18n();
  const { t } = i18n;
  const { job, delivery } = answer;
  // An offer that she never answered has no notice, but she may have been reading it when it changed.
  const [firstShown] = useState(job);
  const known = answer.termsBefore ?? firstShown;
  // The lines would move her buttons, so they wait until she asks to see the change.
  const showsChanges = !useContext(NewTermsContext) && job.status === 'pending' && known !== job;
  return (
    <>
      {showsChanges && <TermChanges known={known} job={job} />}
      {job.releaseReason && (
        <StatusLine
          text={t('release.asked', { reason: job.releaseReason })}
          detail={t('release.stillYours')}
        />
      )}
      {warningsOf(answer, i18n).map((text) => (
        <AppText key={text} variant="smallStrong" color="danger">
          {text}
        </AppText>
      ))}
      {job.status === 'pending' ? (
        <AnswerButtons job={job} jobActions={actions.jobActions} />
      ) : (
        delivery && (
          <AnswerStatus
            job={job}
            delivery={delivery}
            action={!isShown(job, delivery) && delivery.action}
            actions={actions}
          />
        )
      )}
    </>
  );
}
