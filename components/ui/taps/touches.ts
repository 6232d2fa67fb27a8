import { isWithinReach, type Placed, type Point, SETTLE_MS, tookAnothersPlace } from '@/lib/rules/taps';

/** Says where a control is and what it means, unless it is out of sight. */
export type Locate = () => Placed<object> | null;

/** Replies come in bursts, and one look at the screen serves a whole burst. */
const BURST_MS = 50;

/** A touch older than this did not cause the press, which then came from a keyboard or a screen reader. */
const LONGEST_PRESS_MS = 2000;

export const controls = new Set<Locate>();

let touch: (Point & { at: number; isSecondTap: boolean }) | null = null;
let lastTap: (Point & { at: number }) | null = null;
let earlierScreens: { at: number; placed: Placed<object>[] }[] = [];

const isRecent = ({ at }: { at: number }, span = SETTLE_MS) => performance.now() - at < span;

export function noteTouch(point: Point) {
  const isSecondTap = lastTap !== null && isRecent(lastTap) && isWithinReach(lastTap, point);
  return (touch = { ...point, at: performance.now(), isSecondTap });
}

/** A slow write changes the screen long after its tap, just as an impatient thumb comes down again. */
export function renewLastTap() {
  if (lastTap) lastTap.at = performance.now();
}

export function rememberControls() {
  if (earlierScreens.some((screen) => isRecent(screen, BURST_MS))) return;
  const placed = [...controls].flatMap((locate) => locate() ?? []);
  earlierScreens = [
    ...earlierScreens.filter((screen) => isRecent(screen)),
    { at: performance.now(), placed },
  ];
}

/** Whether a control may act on the touch that pressed it. */
export function takeTap(locate: Locate, repeats = false) {
  const pressing = touch;
  touch = null;
  if (!pressing || !isRecent(pressing, LONGEST_PRESS_MS)) return true;

  const now = locate();
  const isNewcomer = earlierScreens.some(
    ({ at, placed }) => now && pressing.at - at < SETTLE_MS && tookAnothersPlace(now, placed),
  );
  if (pressing.isSecondTap || isNewcomer) return false;

  lastTap = repeats ? null : { ...pressing, at: performance.now() };
  // What the member's own action changes is no surprise to them.
  earlierScreens = [];
  return true;
}
