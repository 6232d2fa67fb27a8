import { type Href, router } from 'expo-router';

import type { Invitation } from '@/types/invitations';

/** The screen of what an invitation is to: its match, or else its booking. */
export const screenOfGame = ({ agreedMatchId, bookingId }: Invitation): Href =>
  agreedMatchId ? `/agreed-match/${agreedMatchId}` : `/booking/${bookingId}`;

export const openAgreedMatch = (agreedMatchId: string) => router.navigate(`/agreed-match/${agreedMatchId}`);
