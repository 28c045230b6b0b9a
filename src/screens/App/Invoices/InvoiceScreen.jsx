import AppText from '../../../components/atoms/AppText';
import TitledSection from '../../../components/atoms/TitledSection';
import DetailRow from '../../../components/molecules/DetailRow';
import InvoiceCard from '../../../components/organisms/InvoiceCard';
import { useList } from '../../../hooks/useList';
import useI18n from '../../../hooks/view/useI18n';
import CardList from '../shared/CardList';
import MissingRecord from '../shared/MissingRecord';
import ScreenLayout from '../shared/ScreenLayout';

export default function InvoiceScreen({ route }) {
  const { t, format } = useI18n();
  const { byId, state } = useList('invoices');
  const invoice = byId.get(route.params.invoiceId);
  if (!invoice)
    return <MissingRecord title={t('invoice.title')} reason={t('invoice.gone')} state={state} />;

  const linesOf = (kind) =>
    invoice.lines
      .filter((it) => it.kind === kind)
      .map((it) => [
        it.refId,
        `${format.shortDay(it.day)} · ${it.label}`,
        format.money(it.amountCents),
      ]);
  const amountOf = ({ amountCents, voidedAt }) =>
    voidedAt
      ? t('invoice.voided', { amount: format.money(amountCents) })
      : format.money(amountCents);
  const sections = [
    { key: 'jobs', icon: 'job', rows: linesOf('job') },
    { key: 'extras', icon: 'extras', rows: linesOf('extra') },
    {
      key: 'payments',
      icon: 'invoices',
      rows: invoice.payments.map((it) => [it.id, format.dateOf(it.paidAt), amountOf(it)]),
    },
  ];
  return (
    <ScreenLayout title={t('invoice.title')}>
      <CardList
        // Nothing in it takes focus, so a keyboard needs the list itself to scroll it.
        tabIndex={0}
        data={sections}
        header={
          <InvoiceCard invoice={invoice}>
            <DetailRow
              label={t('invoice.issued')}
              value={invoice.issuedAt && format.dateOf(invoice.issuedAt)}
            />
            <DetailRow label={t('invoice.paid')} value={format.money(invoice.paidCents)} />
            <DetailRow
              label={t('invoice.owed')}
              value={format.money(invoice.totalCents - invoice.paidCents)}
            />
          </InvoiceCard>
        }
        renderItem={({ item: { key, icon, rows } }) => (
          <TitledSection title={t(`invoice.${key}`)} icon={icon}>
            {rows.map(([id, label, amount]) => (
              <DetailRow key={id} label={label} value={amount} />
            ))}
            {rows.length === 0 && <AppText color="muted">{t('invoice.nothing')}</AppText>}
          </TitledSection>
        )}
      />
    </ScreenLayout>
  );
}
