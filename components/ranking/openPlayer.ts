import { router } from 'expo-router';

import { isFormerMember, type Person } from '@/types/people';

/** What a tap on a player does: nothing for a deleted account, which has no profile. */
export function openPlayer(person: Person, viewerId: string) {
  if (isFormerMember(person)) return undefined;
  return () => (person.id === viewerId ? router.navigate('/profile') : router.push(`/member/${person.id}`));
}
