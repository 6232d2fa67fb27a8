import { usePhoneAlerts } from '@/lib/hooks/usePhoneAlerts';

import { openAlert } from './openNotification';

export function PhoneAlerts() {
  usePhoneAlerts(openAlert);
  return null;
}
