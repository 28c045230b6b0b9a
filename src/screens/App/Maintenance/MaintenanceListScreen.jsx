import { useState } from 'react';
import { View } from 'react-native';
import { TICKET_STATUSES } from '../../../../rules/tickets';
import AppButton from '../../../components/atoms/AppButton';
import AppText from '../../../components/atoms/AppText';
import StripedCard from '../../../components/atoms/StripedCard';
import CardSummary from '../../../components/molecules/CardSummary';
import DeliveryLine from '../../../components/molecules/DeliveryLine';
import DraftLine from '../../../components/molecules/DraftLine';
import RadioGroup from '../../../components/molecules/RadioGroup';
import { useMembership } from '../../../hooks/useCompanies';
import { useDraftNames } from '../../../hooks/useDraft';
import { useList } from '../../../hooks/useList';
import useTickets from '../../../hooks/useTickets';
import useI18n from '../../../hooks/view/useI18n';
import { layout } from '../../../styles';
import CardList from '../shared/CardList';
import ScreenLayout from '../shared/ScreenLayout';

const byPropertyThenStatus = (a, b) =>
  a.propertyName.localeCompare(b.propertyName) ||
  a.propertyId.localeCompare(b.propertyId) ||
  TICKET_STATUSES.indexOf(a.status) - TICKET_STATUSES.indexOf(b.status) ||
  b.createdAt.localeCompare(a.createdAt);

/** The ticket that she began here, and the way to each that she began on a job. */
function TicketDrafts({ navigation }) {
  const { t } = useI18n();
  const { companyId } = useMembership();
  const drafts = useDraftNames();
  const properties = useList('properties').rows.filter(({ id }) => drafts.includes(`ticket/${id}`));
  return (
    <>
      {(drafts.includes(`ticket/${companyId}`) || properties.length > 0) && <DraftLine />}
      {properties.map(({ id, name }) => (
        <AppButton
          key={id}
          mode="outlined"
          label={t('maintenance.resume', { name })}
          onPress={() => navigation.navigate('NewTicket', { propertyId: id })}
        />
      ))}
    </>
  );
}

export default function MaintenanceListScreen({ navigation }) {
  const { t, format } = useI18n();
  const [status, setStatus] = useState('all');
  const { tickets, state } = useTickets((ticket) => status === 'all' || ticket.status === status);
  tickets.sort(byPropertyThenStatus);

  const renderItem = ({ item, index }) => (
    <View style={layout.stack}>
      {item.propertyId !== tickets[index - 1]?.propertyId && (
        <View>
          <AppText variant="strong" color="primary" role="heading">
            {item.propertyName}
          </AppText>
          {item.address && <AppText variant="small">{item.address}</AppText>}
        </View>
      )}
      <StripedCard status={item.status}>
        <CardSummary
          title={item.title}
          status={item.status}
          detail={t(`priority.${item.priority}`)}
          corner={format.moment(item.createdAt)}
          onPress={() => navigation.navigate('Ticket', { ticketId: item.id })}
        />
        {item.delivery && <DeliveryLine state={item.delivery} />}
      </StripedCard>
    </View>
  );

  return (
    <ScreenLayout isTab title={t('tabs.maintenance')}>
      <CardList
        data={tickets}
        renderItem={renderItem}
        state={state}
        icon="maintenance"
        empty={t('maintenance.empty')}
        footer={<AppText variant="small">{t('maintenance.window')}</AppText>}
        header={
          <>
            <AppButton
              icon="add"
              label={t('maintenance.add')}
              onPress={() => navigation.navigate('NewTicket', {})}
            />
            <TicketDrafts navigation={navigation} />
            <RadioGroup
              hideLabel
              label={t('labels.status')}
              options={['all', ...TICKET_STATUSES].map((it) => [it, t(`status.${it}`)])}
              value={status}
              onChange={setStatus}
            />
          </>
        }
      />
    </ScreenLayout>
  );
}
