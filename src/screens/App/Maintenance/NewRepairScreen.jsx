import { RECORD_PHOTOS_MAX } from '../../../../rules/photos';
import { PRIORITIES, ticketForm } from '../../../../rules/tickets';
import Copy from '../../../components/atoms/Copy';
import TextField from '../../../components/atoms/TextField';
import Choices from '../../../components/molecules/Choices';
import useRuleForm from '../../../hooks/view/useRuleForm';
import useWords from '../../../hooks/view/useWords';
import { useMembership } from '../../../hooks/useCompanies';
import { useList } from '../../../hooks/useList';
import { queueWithPhotos } from '../../../hooks/useRecords';
import FormPage from '../shared/FormPage';
import PhotoField from '../shared/PhotoField';

export default function NewRepairScreen({ route: { params } }) {
  const { t } = useWords();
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
      <Choices
        {...form.field('propertyId')}
        label={t('labels.property')}
        options={properties.map(({ id, name }) => [id, name])}
      />
      {properties.length === 0 && (
        <Copy color="muted">
          {t(state === 'ready' ? 'maintenance.noProperty' : `list.${state}`)}
        </Copy>
      )}
      <TextField {...form.field('title')} label={t('labels.title')} />
      <TextField {...form.field('description')} label={t('labels.description')} multiline />
      <Choices
        {...form.field('priority')}
        label={t('labels.priority')}
        options={PRIORITIES.map((it) => [it, t(`priority.${it}`)])}
      />
      <PhotoField {...form.field('photoIds')} label={t('repair.before')} max={RECORD_PHOTOS_MAX} />
    </FormPage>
  );
}
