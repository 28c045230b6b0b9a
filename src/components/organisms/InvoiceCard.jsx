import useI18n from '../../hooks/view/useI18n';
import StripedCard from '../atoms/StripedCard';
import CardSummary from '../molecules/CardSummary';

export default function InvoiceCard({ invoice, onPress, children }) {
  const { format } = useI18n();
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
      {children}
    </StripedCard>
  );
}
