export { audit, auditEach, listAudit } from './audit';
export { auditData } from './personalData';
