import { usePhoneAlerts } from '@/lib/hooks/usePhoneAlerts';

import { openNotification } from './openNotification';

export function PhoneAlerts() {
  usePhoneAlerts(openNotification);
  return null;
}
