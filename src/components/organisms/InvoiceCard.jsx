import useWords from '../../hooks/view/useWords';
import StripedCard from '../atoms/StripedCard';
import CardFace from '../molecules/CardFace';

export default function InvoiceCard({ invoice, onPress, children }) {
  const { format } = useWords();
  const period = [...new Set([invoice.periodStart, invoice.periodEnd])]
    .map(format.date)
    .join(' – ');
  return (
    <StripedCard status={invoice.status}>
      <CardFace
        title={format.money(invoice.totalCents)}
        status={invoice.status}
        detail={period}
        onPress={onPress}
      />
      {children}
    </StripedCard>
  );
}
