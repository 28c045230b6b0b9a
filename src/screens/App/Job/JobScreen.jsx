import Scroller from '../../../components/atoms/Scroller';
import ListState from '../../../components/molecules/ListState';
import useWords from '../../../helpers/useWords';
import { useJob } from '../../../hooks/useJobs';
import { syncNow } from '../../../hooks/useList';
import Frame from '../Frame';
import JobHeader from './JobHeader';

export default function JobScreen({ route }) {
  const { t } = useWords();
  const { state, ...answer } = useJob(route.params.jobId);
  return (
    <Frame title={t('job.title')}>
      <Scroller>
        {answer.job ? (
          <JobHeader answer={answer} />
        ) : (
          <ListState state={state} icon="problem" empty={t('job.gone')} onRetry={syncNow} />
        )}
      </Scroller>
    </Frame>
  );
}
