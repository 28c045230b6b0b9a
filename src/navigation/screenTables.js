import * as screens from '../screens/App';

/** `key` names a tab's icon and its title, and `needs` a flag that her membership must have. */
export const TABS = [
  { name: 'Schedule', key: 'schedule', screen: screens.schedule, countsUnanswered: true },
  { name: 'Agenda', key: 'agenda', screen: screens.agenda },
  {
    name: 'Maintenance',
    key: 'maintenance',
    screen: screens.maintenanceList,
    needs: 'maintenanceEnabled',
  },
  { name: 'Invoices', key: 'invoices', screen: screens.invoiceList },
  { name: 'Profile', key: 'profile', screen: screens.workerProfile },
];

/** The screens that open over the tabs. Each is given ids, and reads the rest from the stores. */
export const PAGES = {
  Job: screens.job,
  ProofCamera: screens.proofCamera,
  Supplies: screens.supplies,
  ExtraPay: screens.extraPay,
  IncidentReport: screens.incidentReport,
  NewTicket: screens.newTicket,
  Ticket: screens.ticket,
  Invoice: screens.invoice,
  ExtraList: screens.extraList,
  Outbox: screens.outbox,
  Notices: screens.notices,
  ToAnswer: screens.toAnswer,
  Unfinished: screens.unfinished,
};
