import { byFields } from '../../rules/order';
import { useMembership } from './useCompanies';
import { useList } from './useList';
import { useRecords } from './useRecords';

/** A declined or cancelled job gives no access to its property's tickets. */
export const opensTickets = ({ status }) => status !== 'declined' && status !== 'cancelled';

/** The tickets that `belongs` picks, with their property's `address`. An unsent one gets its name too. */
export default function useTickets(belongs) {
  const { companyId } = useMembership();
  const { byId } = useList('properties');
  const { records, state } = useRecords('tickets', belongs);
  return {
    state,
    tickets: records.map((it) => ({
      companyId,
      propertyName: byId.get(it.propertyId)?.name ?? '',
      address: byId.get(it.propertyId)?.address,
      ...it,
    })),
  };
}

/** The properties for which she can open a ticket, by name. */
export function useTicketProperties() {
  const { rows, state } = useList('properties');
  const jobs = useList('jobs').rows;
  const isShutOut = ({ id }) => {
    const there = jobs.filter(({ propertyId }) => propertyId === id);
    return there.length > 0 && !there.some(opensTickets);
  };
  return {
    state,
    properties: rows.filter((it) => !isShutOut(it)).sort(byFields('name', 'address')),
  };
}
