export { closeReport, listReports, reportMember, reportsFor } from './reports';
export { safetyData } from './personalData';
