import type { MemberChange } from '../../platform/context';
import * as workflow from '../../workflows/bookings/cancelling';

export { courtsOf } from '../courts/courtRows';

export const cancelAsAdmin = (change: MemberChange, ids: string[], reason?: string) =>
  workflow.cancelAsAdmin(change, ids, { reason });
