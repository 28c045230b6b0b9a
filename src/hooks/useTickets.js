import { useMembership } from './useCompanies';
import { useList } from './useList';
import { useRecords } from './useRecords';

/** The tickets that `belongs` picks. One that is not sent yet gets its property's name from the cache. */
export default function useTickets(belongs) {
  const { companyId } = useMembership();
  const { byId } = useList('properties');
  const { records, state } = useRecords('tickets', belongs);
  return {
    state,
    tickets: records.map((it) => ({
      companyId,
      propertyName: byId.get(it.propertyId)?.name ?? '',
      ...it,
    })),
  };
}
