import { RECORD_PHOTOS_MAX } from '../../../../rules/photos';
import { PRIORITIES, ticketForm } from '../../../../rules/tickets';
import AppText from '../../../components/atoms/AppText';
import TextField from '../../../components/atoms/TextField';
import RadioGroup from '../../../components/molecules/RadioGroup';
import { useMembership } from '../../../hooks/useCompanies';
import { useDraftForm } from '../../../hooks/useDraft';
import { queueWithPhotos } from '../../../hooks/useRecords';
import { useTicketProperties } from '../../../hooks/useTickets';
import useI18n from '../../../hooks/view/useI18n';
import FormPage from '../shared/FormPage';
import PhotoField from '../shared/PhotoField';

/** Where two properties share a name, the address tells them apart. */
const nameAmong = (properties, { id, name, address }) =>
  properties.some((other) => other.id !== id && other.name === name)
    ? `${name} · ${address}`
    : name;

export default function NewTicketScreen({ route: { params } }) {
  const { t } = useI18n();
  const { companyId, maintenanceEnabled } = useMembership();
  const { properties: all, state } = useTicketProperties();
  const ofJob = all.filter(({ id }) => id === params.propertyId);
  const properties = ofJob.length > 0 ? ofJob : all;
  const form = useDraftForm({
    name: `ticket/${params.propertyId ?? companyId}`,
    schema: ticketForm,
    initialValues: {
      propertyId: params.propertyId ?? (all.length === 1 ? all[0].id : null),
      title: '',
      description: '',
      priority: 'normal',
      photoIds: [],
    },
    onSubmit: (ticket) =>
      properties.some(({ id }) => id === ticket.propertyId)
        ? queueWithPhotos({ companyId, title: ticket.title }, 'ticket', ticket, 'before')
        : { code: 'property_gone', field: 'propertyId' },
  });
  return (
    <FormPage
      title={t('maintenance.add')}
      form={form}
      closedBy={!maintenanceEnabled && t('maintenance.off')}
    >
      <RadioGroup
        {...form.field('propertyId')}
        label={t('labels.property')}
        options={properties.map((it) => [it.id, nameAmong(all, it)])}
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
      <PhotoField
        {...form.photoField('photoIds')}
        label={t('ticket.before')}
        max={RECORD_PHOTOS_MAX}
      />
    </FormPage>
  );
}
