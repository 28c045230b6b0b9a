import { useNavigation } from '@react-navigation/native';
import { memo, useContext, useState } from 'react';
import GoneCard from '../../../components/molecules/GoneCard';
import JobCard from '../../../components/organisms/JobCard';
import SteadyCard from '../../../components/organisms/SteadyCard';
import { ActionsContext } from '../../../core/ActionsContext';
import { useAnswer } from '../../../hooks/useJobs';
import useI18n from '../../../hooks/view/useI18n';

/** Each card follows the store itself, so that an answer redraws no other. */
function LiveJobCard({ jobId, showsDay }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const actions = useContext(ActionsContext);
  const answer = useAnswer(jobId);
  const [firstTitle] = useState(answer.job?.propertyName);
  return (
    <SteadyCard job={answer.job} delivery={answer.delivery}>
      {answer.job ? (
        <JobCard
          answer={answer}
          actions={actions}
          showsDay={showsDay}
          onOpen={() => navigation.navigate('Job', { jobId })}
        />
      ) : (
        <GoneCard title={firstTitle} text={t('job.gone')} />
      )}
    </SteadyCard>
  );
}

export default memo(LiveJobCard);
