import { useContext } from 'react';
import AnswerStatus from '../../../components/molecules/AnswerStatus';
import GoneCard from '../../../components/molecules/GoneCard';
import NoticeCard from '../../../components/organisms/NoticeCard';
import SteadyCard from '../../../components/organisms/SteadyCard';
import { ActionsContext } from '../../../core/ActionsContext';
import { titleOf } from '../../../helpers/wording';
import { useAnswer } from '../../../hooks/useJobs';
import useI18n from '../../../hooks/view/useI18n';
import RestoreDetails from '../Notices/RestoreDetails';
import InCompany from './InCompany';

/** A notice that has gone keeps its place. If it was an offer, her answer and its Undo are there. */
function GoneNotice({ notice, answer: { job, delivery }, actions }) {
  const i18n = useI18n();
  const title = titleOf(notice, i18n);
  if (!notice.offer || !delivery) return <GoneCard title={title} text={i18n.t('steady.done')} />;
  return (
    <GoneCard title={title} text={i18n.format.dayAndSpan(job)}>
      <AnswerStatus
        job={job}
        delivery={delivery}
        action={delivery.action ?? job.status}
        actions={actions}
      />
    </GoneCard>
  );
}

export default function LiveNoticeCard({ notice, isGone }) {
  const actions = useContext(ActionsContext);
  const answer = useAnswer(notice.key, notice.companyId);
  return (
    <InCompany of={notice}>
      <SteadyCard job={notice.offer && answer.job} delivery={answer.delivery}>
        {isGone ? (
          <GoneNotice notice={notice} answer={answer} actions={actions} />
        ) : (
          <NoticeCard notice={notice} actions={actions}>
            {notice.restore && <RestoreDetails {...notice.restore} />}
          </NoticeCard>
        )}
      </SteadyCard>
    </InCompany>
  );
}
