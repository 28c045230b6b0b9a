import InvoiceCard from '../../../components/organisms/InvoiceCard';
import useWords from '../../../hooks/view/useWords';
import { useList } from '../../../hooks/useList';
import CardList from '../shared/CardList';
import Frame from '../shared/Frame';

export default function InvoiceListScreen({ navigation }) {
  const { t } = useWords();
  const { rows, state } = useList('invoices');
  return (
    <Frame isTab title={t('tabs.invoices')}>
      <CardList
        data={rows}
        renderItem={({ item }) => (
          <InvoiceCard
            invoice={item}
            onPress={() => navigation.navigate('Invoice', { invoiceId: item.id })}
          />
        )}
        state={state}
        icon="invoices"
        empty={t('invoice.none')}
      />
    </Frame>
  );
}
