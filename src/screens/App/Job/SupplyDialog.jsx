import { SUPPLY_ACTIONS, supplyForm } from '../../../../rules/supplies';
import Prompt from '../../../components/atoms/Prompt';
import TextField from '../../../components/atoms/TextField';
import Choices from '../../../components/molecules/Choices';
import useRuleForm from '../../../hooks/view/useRuleForm';
import useWords from '../../../hooks/view/useWords';
import { queueWithPhotos } from '../../../hooks/useRecords';
import PhotoField from '../shared/PhotoField';

export default function SupplyDialog({ job, item, onClose }) {
  const { t } = useWords();
  const form = useRuleForm({
    schema: supplyForm,
    initialValues: { itemId: item.id, action: 'request', quantity: '1', photoIds: [] },
    onSubmit: async (line) =>
      (await queueWithPhotos(job, 'supply', { ...line, jobId: job.id })) && onClose(),
  });
  const { action, photoIds } = form.values;
  return (
    <Prompt
      title={item.name}
      holdsInput={form.dirty}
      onCancel={onClose}
      confirm={{ label: t('common.submit'), busy: form.busy, onPress: form.submit }}
    >
      <Choices
        {...form.field('action')}
        hideLabel
        label={t('labels.action')}
        options={SUPPLY_ACTIONS.map((it) => [it, t(`supplyAction.${it}`)])}
      />
      <TextField {...form.field('quantity')} label={t('labels.quantity')} inputMode="numeric" />
      {(action !== 'request' || photoIds.length > 0) && (
        <PhotoField {...form.field('photoIds')} label={t('labels.optionalPhoto')} max={1} />
      )}
    </Prompt>
  );
}
