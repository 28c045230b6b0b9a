import { RECORD_PHOTOS_MAX } from '../../../../rules/photos';
import { PRIORITIES, ticketForm } from '../../../../rules/tickets';
import AppText from '../../../components/atoms/AppText';
import TextField from '../../../components/atoms/TextField';
import RadioGroup from '../../../components/molecules/RadioGroup';
import { useMembership } from '../../../hooks/useCompanies';
import { useList } from '../../../hooks/useList';
import { queueWithPhotos } from '../../../hooks/useRecords';
import useI18n from '../../../hooks/view/useI18n';
import useRuleForm from '../../../hooks/view/useRuleForm';
import FormPage from '../shared/FormPage';
import PhotoField from '../shared/PhotoField';

export default function NewTicketScreen({ route: { params } }) {
  const { t } = useI18n();
  const { companyId } = useMembership();
  const { rows, state } = useList('properties');
  const properties = rows.filter(({ id }) => !params.propertyId || id === params.propertyId);
  const form = useRuleForm({
    schema: ticketForm,
    initialValues: {
      propertyId: params.propertyId ?? (rows.length === 1 ? rows[0].id : null),
      title: '',
      description: '',
      priority: 'normal',
      photoIds: [],
    },
    onSubmit: (ticket) =>
      queueWithPhotos({ companyId, title: ticket.title }, 'ticket', ticket, 'before'),
  });
  return (
    <FormPage title={t('maintenance.add')} form={form}>
      <RadioGroup
        {...form.field('propertyId')}
        label={t('labels.property')}
        options={properties.map(({ id, name }) => [id, name])}
      />
      {properties.length === 0 && (
        <AppText color="muted">
          {t(state === 'ready' ? 'maintenance.noProperty' : `list.${state}`)}
        </AppText>
      )}
      <TextField {...form.field('title')} label={t('labels.title')} />
      <TextField {...form.field('description')} label={t('labels.description')} multiline />
      <RadioGroup
        {...form.field('priority')}
        label={t('labels.priority')}
        options={PRIORITIES.map((it) => [it, t(`priority.${it}`)])}
      />
      <PhotoField {...form.field('photoIds')} label={t('ticket.before')} max={RECORD_PHOTOS_MAX} />
    </FormPage>
  );
}
