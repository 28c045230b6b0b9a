import { useState } from 'react';
import { View } from 'react-native';
import { TICKET_STATUSES } from '../../../../rules/tickets';
import Copy from '../../../components/atoms/Copy';
import StripedCard from '../../../components/atoms/StripedCard';
import TapButton from '../../../components/atoms/TapButton';
import CardFace from '../../../components/molecules/CardFace';
import Choices from '../../../components/molecules/Choices';
import DeliveryLine from '../../../components/molecules/DeliveryLine';
import useWords from '../../../hooks/view/useWords';
import useTickets from '../../../hooks/useTickets';
import { layout } from '../../../styles';
import CardList from '../shared/CardList';
import Frame from '../shared/Frame';

const byPropertyThenStatus = (a, b) =>
  a.propertyName.localeCompare(b.propertyName) ||
  TICKET_STATUSES.indexOf(a.status) - TICKET_STATUSES.indexOf(b.status);

export default function MaintenanceListScreen({ navigation }) {
  const { t, format } = useWords();
  const [status, setStatus] = useState('all');
  const { tickets, state } = useTickets((ticket) => status === 'all' || ticket.status === status);
  tickets.sort(byPropertyThenStatus);

  const renderItem = ({ item, index }) => (
    <View style={layout.stack}>
      {item.propertyId !== tickets[index - 1]?.propertyId && (
        <Copy kind="strong" color="primary" role="heading">
          {item.propertyName}
        </Copy>
      )}
      <StripedCard status={item.status}>
        <CardFace
          title={item.title}
          status={item.status}
          detail={t(`priority.${item.priority}`)}
          corner={format.moment(item.createdAt)}
          onPress={() => navigation.navigate('Repair', { ticketId: item.id })}
        />
        {item.standing && <DeliveryLine standing={item.standing} />}
      </StripedCard>
    </View>
  );

  return (
    <Frame isTab title={t('tabs.maintenance')}>
      <CardList
        data={tickets}
        renderItem={renderItem}
        state={state}
        icon="maintenance"
        empty={t('maintenance.empty')}
        header={
          <>
            <TapButton
              icon="add"
              label={t('maintenance.add')}
              onPress={() => navigation.navigate('NewRepair', {})}
            />
            <Choices
              hideLabel
              label={t('labels.status')}
              options={['all', ...TICKET_STATUSES].map((it) => [it, t(`status.${it}`)])}
              value={status}
              onChange={setStatus}
            />
          </>
        }
      />
    </Frame>
  );
}
