import InvoiceCard from '../../../components/organisms/InvoiceCard';
import { useList } from '../../../hooks/useList';
import useI18n from '../../../hooks/view/useI18n';
import CardList from '../shared/CardList';
import ScreenLayout from '../shared/ScreenLayout';

export default function InvoiceListScreen({ navigation }) {
  const { t } = useI18n();
  const { rows, state } = useList('invoices');
  return (
    <ScreenLayout isTab title={t('tabs.invoices')}>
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
    </ScreenLayout>
  );
}
