import { router } from 'expo-router';

import { startOver } from '@/components/ui/navigation';
import { toastProblem } from '@/components/ui/Toast';
import { problemOf } from '@/lib/client/ApiError';
import { switchClub } from '@/lib/hooks/useMe';

/** Makes a club the current one and opens its Home. */
export const enterClub = (clubId: string) =>
  switchClub(clubId).then(
    () => startOver('/'),
    (error: unknown) => toastProblem(problemOf(error)),
  );

export const openRequest = (clubId: string) =>
  router.push({ pathname: '/clubs/waiting', params: { clubId } });
