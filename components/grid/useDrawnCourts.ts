import { startTransition, useEffect, useState } from 'react';

/** Courts that a day opens with, on each side of those in view. */
const COURTS_AHEAD = 2;

/**
 * Which courts to draw, given how many places each is out of view. A day opens with those near the view. Once
 * the view moves, the rest follow one a frame, nearest first, and stay: several at once would stall a scroll.
 */
export function useDrawnCourts(date: string, distances: number[]) {
  const nearestFirst = distances
    .map((distance, index) => ({ distance, index }))
    .sort((one, other) => one.distance - other.distance);
  const near = nearestFirst.filter(({ distance }) => distance <= COURTS_AHEAD).map(({ index }) => index);
  const opening = { date, indexes: near, isSpreading: false };
  const [drawn, setDrawn] = useState(opening);
  if (drawn.date !== date) setDrawn(opening);

  const missing = nearestFirst.find(({ index }) => !drawn.indexes.includes(index));
  const next = missing && (drawn.isSpreading || near.includes(missing.index)) ? missing.index : null;
  useEffect(() => {
    if (next === null) return;
    const frame = requestAnimationFrame(() =>
      startTransition(() => setDrawn({ ...drawn, indexes: [...drawn.indexes, next], isSpreading: true })),
    );
    return () => cancelAnimationFrame(frame);
  }, [drawn, next]);

  return drawn.indexes;
}
