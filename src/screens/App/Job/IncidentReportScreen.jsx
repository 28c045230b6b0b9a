import { INCIDENT_CATEGORIES, incidentForm } from '../../../../rules/incidents';
import { RECORD_PHOTOS_MAX } from '../../../../rules/photos';
import TextField from '../../../components/atoms/TextField';
import RadioGroup from '../../../components/molecules/RadioGroup';
import { useDraftForm } from '../../../hooks/useDraft';
import { queueWithPhotos } from '../../../hooks/useRecords';
import useI18n from '../../../hooks/view/useI18n';
import FormPage from '../shared/FormPage';
import PhotoField from '../shared/PhotoField';
import { withJobForm } from './withJob';

function IncidentReport({ job, closedBy }) {
  const { t } = useI18n();
  const form = useDraftForm({
    name: `incident/${job.id}`,
    schema: incidentForm,
    initialValues: { category: INCIDENT_CATEGORIES[0], description: '', photoIds: [] },
    onSubmit: (incident) =>
      queueWithPhotos(job, 'incident', { ...incident, jobId: job.id, propertyId: job.propertyId }),
  });
  return (
    <FormPage title={t('incidents.add')} form={form} closedBy={closedBy}>
      <RadioGroup
        {...form.field('category')}
        label={t('labels.category')}
        options={INCIDENT_CATEGORIES.map((it) => [it, t(`category.${it}`)])}
      />
      <TextField {...form.field('description')} label={t('labels.description')} multiline />
      <PhotoField
        {...form.photoField('photoIds')}
        label={t('labels.incidentPhotos')}
        max={RECORD_PHOTOS_MAX}
      />
    </FormPage>
  );
}

export default withJobForm(IncidentReport);
