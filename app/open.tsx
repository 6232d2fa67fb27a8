import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { WaitingScreen } from '@/components/navigation/WaitingScreen';
import { openSubject } from '@/components/notifications/openNotification';
import { alertInLink } from '@/lib/rules/notices';

/** Where the link in an alert, a mail or a calendar entry lands. It goes on to the screen, in the right club. */
export default function OpenLink() {
  const params = useLocalSearchParams();
  const follow = useEffectEvent(async () => {
    const about = alertInLink(params);
    if (!about || !(await openSubject(about, router.replace))) router.replace('/inbox');
  });
  useEffect(() => void follow(), []);
  return <WaitingScreen problem={undefined} onRetry={() => router.replace('/')} />;
}
