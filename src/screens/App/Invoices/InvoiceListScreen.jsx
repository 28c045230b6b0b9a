import { byFields } from '../../../../rules/order';
import AppButton from '../../../components/atoms/AppButton';
import AppText from '../../../components/atoms/AppText';
import TitledSection from '../../../components/atoms/TitledSection';
import ProofLine from '../../../components/molecules/ProofLine';
import RecordRow from '../../../components/molecules/RecordRow';
import StatusLine from '../../../components/molecules/StatusLine';
import InvoiceCard from '../../../components/organisms/InvoiceCard';
import { joined } from '../../../helpers/wording';
import { useFromList, useList } from '../../../hooks/useList';
import useUnbilledJobs from '../../../hooks/useUnbilledJobs';
import useI18n from '../../../hooks/view/useI18n';
import CardList from '../shared/CardList';
import ScreenLayout from '../shared/ScreenLayout';

const isDraft = ({ status }) => Number(status === 'draft');
const draftThenNewest = (a, b) =>
  isDraft(b) - isDraft(a) || byFields('periodEnd', 'issuedAt')(b, a);

function NotInvoiced({ navigation }) {
  const { t, format } = useI18n();
  const jobs = useUnbilledJobs();
  if (jobs.length === 0) return null;
  return (
    <TitledSection title={t('invoice.notYet')} icon="waiting">
      {jobs.map(({ id, propertyName, day, payCents, waitsFor }) => (
        <RecordRow
          key={id}
          title={propertyName}
          detail={joined([format.shortDay(day), payCents && format.money(payCents)])}
          onPress={() => navigation.navigate('Job', { jobId: id })}
        >
          {['unsent', 'noPay'].includes(waitsFor) ? (
            <StatusLine icon="waiting" color="secondary" text={t(`invoice.${waitsFor}`)} />
          ) : (
            <ProofLine state={waitsFor} hasPay />
          )}
        </RecordRow>
      ))}
    </TitledSection>
  );
}

function ExtrasButton({ navigation }) {
  const { t } = useI18n();
  const [total, pending] = useFromList('extras', ({ rows }) => [
    rows.length,
    rows.filter(({ status }) => status === 'pending').length,
  ]);
  if (total === 0) return null;
  return (
    <AppButton
      mode="outlined"
      icon="extras"
      label={pending > 0 ? t('extras.pending', { count: pending }) : t('extras.all')}
      onPress={() => navigation.navigate('ExtraList')}
    />
  );
}

export default function InvoiceListScreen({ navigation }) {
  const { t } = useI18n();
  const { rows, state } = useList('invoices');
  return (
    <ScreenLayout isTab title={t('tabs.invoices')}>
      <CardList
        data={[...rows].sort(draftThenNewest)}
        renderItem={({ item }) => (
          <InvoiceCard
            invoice={item}
            onPress={() => navigation.navigate('Invoice', { invoiceId: item.id })}
          />
        )}
        header={
          <>
            <NotInvoiced navigation={navigation} />
            <ExtrasButton navigation={navigation} />
          </>
        }
        footer={<AppText variant="small">{t('invoice.window')}</AppText>}
        state={state}
        icon="invoices"
        empty={t('invoice.none')}
      />
    </ScreenLayout>
  );
}
