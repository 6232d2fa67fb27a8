export { audit, auditEach, auditEdit, listAudit } from './audit';
export { auditData } from './personalData';
