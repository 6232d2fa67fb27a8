import { type ReactNode, useEffect } from 'react';

import { type Placed, type Point, SETTLE_MS, TAP_REACH, tookAnothersPlace } from '@/lib/rules/taps';

import { useOutsideChanges } from './useOutsideChanges';

// The browser's own hit test does the refusing, so bare elements are covered too, while the keyboard and screen
// readers are not held up. public/index.html styles `tap-shield` and `data-settling`.

const CONTROLS = 'button, a, [role=button], [role=radio], [role=checkbox], [role=switch]';

/** How long after a reply its render may take. */
const WATCH_MS = 250;

interface Watch {
  since: number;
  before: Placed<Element>[];
  observer: MutationObserver;
  end: ReturnType<typeof setTimeout>;
}

let lastTap: Point | null = null;
let pressed: Node | null = null;
let watch: Watch | null = null;

/** Counts from the next frame, since a slow render would use the time up before anything is seen. */
const onceSettled = (then: () => void) => requestAnimationFrame(() => setTimeout(then, SETTLE_MS));

function shieldLastTap() {
  if (!lastTap || pressed) return;
  const shield = document.body.appendChild(document.createElement('div'));
  shield.className = 'tap-shield';
  shield.style.cssText = `left:${lastTap.x}px; top:${lastTap.y}px; width:${2 * TAP_REACH}px`;
  // The field that the first tap focused keeps the focus.
  shield.onmousedown = (event) => event.preventDefault();
  shield.onwheel = () => shield.remove();
  onceSettled(() => shield.remove());
}

function controlsInView(): Placed<Element>[] {
  return [...document.querySelectorAll(CONTROLS)].flatMap((control) => {
    const box = control.getBoundingClientRect();
    if (box.bottom <= 0 || box.top >= innerHeight) return [];
    return { control, box, meaning: control.getAttribute('aria-label') ?? control.textContent };
  });
}

function holdNewcomers(before: Placed<Element>[]) {
  for (const now of controlsInView()) {
    const { control } = now;
    if (control.contains(pressed) || control.hasAttribute('data-settling')) continue;
    if (!tookAnothersPlace(now, before)) continue;
    control.toggleAttribute('data-settling', true);
    onceSettled(() => control.removeAttribute('data-settling'));
  }
}

function stopWatching() {
  watch?.observer.disconnect();
  clearTimeout(watch?.end);
  watch = null;
}

function watchControls() {
  const now = performance.now();
  // Replies come in bursts, and one look at the screen serves a whole burst.
  const { since, before } =
    watch && now - watch.since < WATCH_MS ? watch : { since: now, before: controlsInView() };
  stopWatching();
  const observer = new MutationObserver(() => holdNewcomers(before));
  observer.observe(document.body, {
    subtree: true,
    childList: true,
    characterData: true,
    attributeFilter: ['aria-label', 'style'],
  });
  watch = { since, before, observer, end: setTimeout(stopWatching, WATCH_MS) };
}

function noteClick({ target, detail, clientX: x, clientY: y }: MouseEvent) {
  const control = target instanceof Element && target.closest(`${CONTROLS}, [data-taps]`);
  if (!control) return;
  // What the member's own action changes is no surprise to them.
  stopWatching();
  const isByPointer = detail > 0;
  lastTap = isByPointer && control.getAttribute('data-taps') !== 'many' ? { x, y } : null;
  shieldLastTap();
}

export function TapGuard({ children }: { children: ReactNode }) {
  useOutsideChanges(watchControls, shieldLastTap);
  useEffect(() => {
    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    addEventListener('click', noteClick, options);
    addEventListener(
      'pointerdown',
      ({ target }) => (pressed = target instanceof Node ? target : null),
      options,
    );
    addEventListener('pointerup', () => (pressed = null), options);
    addEventListener('pointercancel', () => (pressed = null), options);
    return () => listening.abort();
  }, []);
  return children;
}
