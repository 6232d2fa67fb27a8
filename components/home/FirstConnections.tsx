import { SuggestedMembers } from '@/components/connections/SuggestedMembers';
import { useHasNoConnections } from '@/lib/hooks/useConnections';

/** Shows a newcomer whom to play with, until they have a connection. */
export function FirstConnections() {
  return useHasNoConnections() && <SuggestedMembers />;
}
