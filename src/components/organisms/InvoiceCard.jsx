import useI18n from '../../hooks/view/useI18n';
import StripedCard from '../atoms/StripedCard';
import CardSummary from '../molecules/CardSummary';
import DetailRow from '../molecules/DetailRow';

/** In a list, a partly paid invoice says what is owed. Its own page gives its `children` instead. */
export default function InvoiceCard({ invoice, onPress, children }) {
  const { t, format } = useI18n();
  const period = [...new Set([invoice.periodStart, invoice.periodEnd])]
    .map(format.date)
    .join(' – ');
  return (
    <StripedCard status={invoice.status}>
      <CardSummary
        title={format.money(invoice.totalCents)}
        status={invoice.status}
        detail={period}
        onPress={onPress}
      />
      {children ??
        (invoice.status === 'partially_paid' && (
          <DetailRow
            label={t('invoice.owed')}
            value={format.money(invoice.totalCents - invoice.paidCents)}
          />
        ))}
    </StripedCard>
  );
}
