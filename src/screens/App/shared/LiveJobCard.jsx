import { useNavigation } from '@react-navigation/native';
import { memo, useContext } from 'react';
import JobCard from '../../../components/organisms/JobCard';
import { ActionsContext } from '../../../core/ActionsContext';
import { useAnswer } from '../../../hooks/useJobs';

/** Each card follows the store itself, so that an answer redraws no other. */
function LiveJobCard({ jobId, showsDay }) {
  const navigation = useNavigation();
  const actions = useContext(ActionsContext);
  const answer = useAnswer(jobId);
  if (!answer.job) return null;
  return (
    <JobCard
      answer={answer}
      actions={actions}
      showsDay={showsDay}
      onOpen={() => navigation.navigate('Job', { jobId })}
    />
  );
}

export default memo(LiveJobCard);
