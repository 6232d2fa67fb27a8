import { useMemberProfile } from '@/lib/hooks/useDirectory';

import { ConnectionButtons } from './ConnectionButtons';

/** Accept and decline, for as long as a member's request stands. */
export function ConnectionAnswer({ userId }: { userId: string }) {
  const profile = useMemberProfile(userId);
  const member = profile.error?.problem.code === 'not_found' ? undefined : profile.data;
  return member?.connection === 'received' && <ConnectionButtons person={member.user} status="received" />;
}
