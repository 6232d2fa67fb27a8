import { useAlerts } from '@/lib/hooks/useAlerts';

import { openAlert } from './openNotification';

export function PhoneAlerts() {
  useAlerts(openAlert);
  return null;
}
