import * as screens from '../screens/App';

/** `key` names a tab's icon and its title, and `needs` a flag that her membership must have. */
export const TABS = [
  { name: 'Schedule', key: 'schedule', screen: screens.ScheduleScreen, countsUnanswered: true },
  { name: 'Agenda', key: 'agenda', screen: screens.AgendaScreen },
  {
    name: 'Maintenance',
    key: 'maintenance',
    screen: screens.MaintenanceListScreen,
    needs: 'maintenanceEnabled',
  },
  { name: 'Invoices', key: 'invoices', screen: screens.InvoiceListScreen },
  { name: 'Profile', key: 'profile', screen: screens.WorkerProfileScreen },
];

/** The screens that open over the tabs. Each is given ids, and reads the rest from the stores. */
export const PAGES = {
  Job: screens.JobScreen,
  ProofCamera: screens.ProofCameraScreen,
  Supplies: screens.SuppliesScreen,
  ExtraPay: screens.ExtraPayScreen,
  IncidentReport: screens.IncidentReportScreen,
  NewRepair: screens.NewRepairScreen,
  Repair: screens.RepairScreen,
  Invoice: screens.InvoiceScreen,
  Outbox: screens.OutboxScreen,
};
