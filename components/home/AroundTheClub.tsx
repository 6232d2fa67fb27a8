import { useDeferredValue } from 'react';

import { ReachCard } from '@/components/alerts/ReachCard';
import { ConnectionSessions } from '@/components/booking/ConnectionSessions';
import { NextEventCard } from '@/components/events/NextEventCard';
import { LatestNewsCard } from '@/components/news/LatestNewsCard';
import { RatingCard } from '@/components/ranking/RatingCard';

import { FirstConnections } from './FirstConnections';

/** The part of Home that asks nothing of the member. */
export function AroundTheClub() {
  // The last cards are mostly out of view, so they are drawn a moment after the rest.
  const isRestDrawn = useDeferredValue(true, false);
  return (
    <>
      <RatingCard />
      {isRestDrawn && (
        <>
          <ReachCard />
          <ConnectionSessions />
          <FirstConnections />
          <NextEventCard />
          <LatestNewsCard />
        </>
      )}
    </>
  );
}
