import { router } from 'expo-router';

import { isFormerMember } from '@/types/constants';
import type { Person } from '@/types/people';

export const openMember = (userId: string) => router.push(`/member/${userId}`);

/** What a tap on a player does: nothing for a deleted account, which has no profile. */
export const openPlayer = (person: Person) =>
  isFormerMember(person) ? undefined : () => openMember(person.id);
