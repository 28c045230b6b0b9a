import { SUPPLY_ACTIONS, supplyForm } from '../../../../rules/supplies';
import AppDialog from '../../../components/atoms/AppDialog';
import TextField from '../../../components/atoms/TextField';
import DraftLine from '../../../components/molecules/DraftLine';
import RadioGroup from '../../../components/molecules/RadioGroup';
import Thumbnail from '../../../components/molecules/Thumbnail';
import { showMessage } from '../../../helpers/toast';
import { useDraftForm } from '../../../hooks/useDraft';
import { queueWithPhotos } from '../../../hooks/useRecords';
import useI18n from '../../../hooks/view/useI18n';
import { layout } from '../../../styles';
import PhotoField from '../shared/PhotoField';

export default function SupplyDialog({ job, item, onClose }) {
  const { t } = useI18n();
  const form = useDraftForm({
    name: `supply/${job.id}/${item.id}`,
    schema: supplyForm,
    initialValues: { itemId: item.id, action: 'request', quantity: '1', photoIds: [] },
    onSubmit: async (line) => {
      if (!(await queueWithPhotos(job, 'supply', { ...line, jobId: job.id }))) return;
      close();
      // The new line is below the catalogue, most often out of view.
      showMessage(t('supplies.added', { quantity: line.quantity, name: item.name }));
    },
  });

  function close() {
    form.discard();
    onClose();
  }

  const { action, photoIds } = form.values;
  return (
    <AppDialog
      title={item.name}
      holdsInput={form.dirty}
      onCancel={close}
      confirm={{ label: t('common.submit'), busy: form.busy, onPress: form.submit }}
    >
      {form.isRestored && <DraftLine state="restored" />}
      <RadioGroup
        {...form.field('action')}
        hideLabel
        label={t('labels.action')}
        options={SUPPLY_ACTIONS.map((it) => [it, t(`supplyAction.${it}`)])}
      />
      <TextField {...form.field('quantity')} label={t('labels.quantity')} inputMode="numeric" />
      {(action !== 'request' || photoIds.length > 0) && (
        <PhotoField {...form.photoField('photoIds')} label={t('labels.optionalPhoto')} max={1} />
      )}
      {item.imageUrl && <Thumbnail url={item.imageUrl} label={item.name} style={layout.tile} />}
    </AppDialog>
  );
}
