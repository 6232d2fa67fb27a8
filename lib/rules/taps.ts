/** How long a place on the screen takes no tap. The slowest double taps are some 450 ms apart. */
export const SETTLE_MS = 500;

/** How far the second tap of a pair may stray. Under a touch target's size, so that a neighbour stays quick. */
export const TAP_REACH = 28;

/** An overlap of up to this much is a nudge, which no finger would notice. */
const NUDGE = 8;

export interface Point {
  x: number;
  y: number;
}

export interface Box extends Point {
  width: number;
  height: number;
}

/** Where a control was drawn, and what it said that it would do. */
export interface Placed<Control> {
  control: Control;
  meaning: string;
  box: Box;
}

export const isWithinReach = (first: Point, second: Point) =>
  Math.hypot(first.x - second.x, first.y - second.y) <= TAP_REACH;

const overlap = (a: Box, b: Box) =>
  Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x) > NUDGE &&
  Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y) > NUDGE;

/** Whether a control has appeared, moved or changed its meaning where a finger may be aiming at another. */
export function tookAnothersPlace<Control>(now: Placed<Control>, before: readonly Placed<Control>[]) {
  const itself = before.find(({ control, meaning }) => control === now.control && meaning === now.meaning);
  if (itself && Math.hypot(itself.box.x - now.box.x, itself.box.y - now.box.y) <= NUDGE) return false;
  return before.some((earlier) => earlier !== itself && overlap(earlier.box, now.box));
}
