import { useAlerts } from '@/lib/hooks/useAlerts';

import { openAlert } from './openNotification';

export function AlertListener() {
  useAlerts(openAlert);
  return null;
}
