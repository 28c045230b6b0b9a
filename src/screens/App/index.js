// Each gives a screen, loading it and its libraries when it is first opened rather than at start-up.
export const agenda = () => require('./Agenda/AgendaScreen').default;
export const invoiceList = () => require('./Invoices/InvoiceListScreen').default;
export const invoice = () => require('./Invoices/InvoiceScreen').default;
export const extraPay = () => require('./Job/ExtraPayScreen').default;
export const incidentReport = () => require('./Job/IncidentReportScreen').default;
export const job = () => require('./Job/JobScreen').default;
export const proofCamera = () => require('./Job/ProofCameraScreen').default;
export const supplies = () => require('./Job/SuppliesScreen').default;
export const maintenanceList = () => require('./Maintenance/MaintenanceListScreen').default;
export const newTicket = () => require('./Maintenance/NewTicketScreen').default;
export const ticket = () => require('./Maintenance/MaintenanceTicketScreen').default;
export const outbox = () => require('./Outbox/OutboxScreen').default;
export const workerProfile = () => require('./Profile/WorkerProfileScreen').default;
export const schedule = () => require('./Schedule/ScheduleScreen').default;
export const toAnswer = () => require('./Schedule/ToAnswerScreen').default;
export const unfinished = () => require('./Schedule/UnfinishedScreen').default;
export const notices = () => require('./Notices/NoticesScreen').default;
