import { INCIDENT_CATEGORIES, incidentForm } from '../../../../rules/incidents';
import { RECORD_PHOTOS_MAX } from '../../../../rules/photos';
import TextField from '../../../components/atoms/TextField';
import Choices from '../../../components/molecules/Choices';
import useRuleForm from '../../../hooks/view/useRuleForm';
import useWords from '../../../hooks/view/useWords';
import { queueWithPhotos } from '../../../hooks/useRecords';
import FormPage from '../shared/FormPage';
import PhotoField from '../shared/PhotoField';
import aboutJob from './aboutJob';

function IncidentReport({ job }) {
  const { t } = useWords();
  const form = useRuleForm({
    schema: incidentForm,
    initialValues: { category: INCIDENT_CATEGORIES[0], description: '', photoIds: [] },
    onSubmit: (incident) => queueWithPhotos(job, 'incident', { ...incident, jobId: job.id }),
  });
  return (
    <FormPage title={t('incidents.add')} form={form}>
      <Choices
        {...form.field('category')}
        label={t('labels.category')}
        options={INCIDENT_CATEGORIES.map((it) => [it, t(`category.${it}`)])}
      />
      <TextField {...form.field('description')} label={t('labels.description')} multiline />
      <PhotoField
        {...form.field('photoIds')}
        label={t('labels.incidentPhotos')}
        max={RECORD_PHOTOS_MAX}
      />
    </FormPage>
  );
}

export default aboutJob(IncidentReport);
