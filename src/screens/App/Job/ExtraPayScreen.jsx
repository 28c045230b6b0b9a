import { useMemo } from 'react';
import { typedExtraForm } from '../../../../rules/extras';
import TextField from '../../../components/atoms/TextField';
import { useMembership } from '../../../hooks/useCompanies';
import { useDraftForm } from '../../../hooks/useDraft';
import { queueWithPhotos } from '../../../hooks/useRecords';
import useI18n from '../../../hooks/view/useI18n';
import FormPage from '../shared/FormPage';
import PhotoField from '../shared/PhotoField';
import { withJobForm } from './withJob';

function ExtraPay({ job, closedBy }) {
  const { t } = useI18n();
  const { currency } = useMembership();
  const form = useDraftForm({
    name: `extra/${job.id}`,
    schema: useMemo(() => typedExtraForm(currency), [currency]),
    initialValues: { description: '', amountCents: '', minutes: '', photoIds: [] },
    onSubmit: (extra) => queueWithPhotos(job, 'extra', { ...extra, jobId: job.id }),
  });
  return (
    <FormPage title={t('extras.title')} form={form} closedBy={closedBy}>
      <TextField {...form.field('description')} label={t('labels.description')} multiline />
      <TextField
        {...form.field('amountCents')}
        label={t('labels.amount', { currency })}
        inputMode="decimal"
      />
      <TextField {...form.field('minutes')} label={t('labels.minutes')} inputMode="numeric" />
      <PhotoField {...form.photoField('photoIds')} label={t('labels.optionalPhoto')} max={1} />
    </FormPage>
  );
}

export default withJobForm(ExtraPay);
