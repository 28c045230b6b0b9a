import { useDeferredValue, useState } from 'react';
import { isCommitted } from '../../../../rules/jobs';
import PageScrollView from '../../../components/atoms/PageScrollView';
import ProofLine from '../../../components/molecules/ProofLine';
import { useMembership } from '../../../hooks/useCompanies';
import { useJob } from '../../../hooks/useJobs';
import { useProofState } from '../../../hooks/usePhotos';
import useI18n from '../../../hooks/view/useI18n';
import MissingRecord from '../shared/MissingRecord';
import ScreenLayout from '../shared/ScreenLayout';
import AccessSection from './AccessSection';
import JobHeader from './JobHeader';
import NextStep from './NextStep';
import NoteDialog from './NoteDialog';
import NotesSection from './NotesSection';
import OfficeNotes from './OfficeNotes';
import {
  ExtrasSection,
  IncidentsSection,
  PhotosSection,
  SuppliesSection,
  TicketsSection,
} from './sections';
import { isTakenOn } from './withJob';

function AwaitedProof({ job }) {
  const state = useProofState(job);
  return state && <ProofLine state={state} hasPay={job.payCents > 0} />;
}

function JobPage({ answer, navigation, onWriteNote }) {
  const { t } = useI18n();
  const { maintenanceEnabled } = useMembership();
  const { job } = answer;
  // What lies below the way in is drawn a frame later.
  const showsRecords = useDeferredValue(true, false);
  const opens = (page, params = { jobId: job.id }) =>
    isTakenOn(job) && (() => navigation.navigate(page, params));
  return (
    <ScreenLayout title={t('job.title')}>
      <PageScrollView>
        <JobHeader answer={answer}>
          {isCommitted(job) && <NextStep job={job} onOpenCamera={opens('ProofCamera')} />}
          {job.status === 'completed' && <AwaitedProof job={job} />}
        </JobHeader>
        <OfficeNotes key={job.id} job={job} />
        <AccessSection job={job} />
        {showsRecords && (
          <>
            <PhotosSection job={job} onAdd={opens('ProofCamera')} />
            <NotesSection job={job} onWrite={job.status !== 'cancelled' && onWriteNote} />
            <SuppliesSection job={job} onAdd={opens('Supplies')} />
            <ExtrasSection job={job} onAdd={opens('ExtraPay')} />
            <IncidentsSection job={job} onAdd={opens('IncidentReport')} />
            {maintenanceEnabled && (
              <TicketsSection
                job={job}
                onAdd={opens('NewTicket', { propertyId: job.propertyId })}
              />
            )}
          </>
        )}
      </PageScrollView>
    </ScreenLayout>
  );
}

/** The note's dialog is kept apart from the page, so that it stays if the job is taken away. */
export default function JobScreen({ route, navigation }) {
  const { t } = useI18n();
  const { state, ...answer } = useJob(route.params.jobId);
  const [writing, setWriting] = useState();
  const { job } = answer;
  return (
    <>
      {job ? (
        <JobPage
          answer={answer}
          navigation={navigation}
          onWriteNote={(note) => setWriting({ job, note })}
        />
      ) : (
        <MissingRecord title={t('job.title')} reason={t('job.gone')} state={state} />
      )}
      {writing && <NoteDialog {...writing} jobNow={job} onClose={() => setWriting()} />}
    </>
  );
}
