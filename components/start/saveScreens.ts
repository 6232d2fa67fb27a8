import { onLiveEvent } from '@/lib/client/liveEvents';
import {
  isDrawn,
  SAVED_SCREENS,
  type SavedScreen,
  savedScreenKey,
  storedSession,
} from '@/lib/device/savedScreen';
import { dayOf, dayRange } from '@/lib/rules/clubTime';
import { serverTime, useConnection } from '@/store/useConnection';
import { useCurrentClub } from '@/store/useCurrentClub';

const STILL_MS = 1500;

function markupOf(root: HTMLElement) {
  const copy = document.createElement('div');
  copy.innerHTML = root.innerHTML;
  const twins = copy.querySelectorAll('*');
  root.querySelectorAll('*').forEach((element, place) => {
    const twin = twins[place];
    if (element.scrollTop > 0) twin?.setAttribute('data-scrolled', String(element.scrollTop));
    // Screens underneath, and pictures whose address ends with this page.
    if (element.matches('[aria-hidden=true]:has([role=main]), img[src^="blob:"]')) twin?.remove();
  });
  return copy.innerHTML;
}

const stylesInUse = () =>
  [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules].map((rule) => rule.cssText)).join('');

function save(root: HTMLElement) {
  const { club } = useCurrentClub.getState();
  const { reachable, clockOffset } = useConnection.getState();
  const path = location.pathname + location.search;
  if (!club || !reachable || !SAVED_SCREENS.includes(path) || !isDrawn(root)) return;
  const today = dayRange(dayOf(new Date(serverTime()), club.timeZone), club.timeZone);
  const screen: SavedScreen = {
    session: storedSession(),
    until: Date.parse(today.end) - clockOffset,
    width: innerWidth,
    css: stylesInUse(),
    html: markupOf(root),
  };
  localStorage.setItem(savedScreenKey(path), JSON.stringify(screen));
}

const forget = () => SAVED_SCREENS.forEach((path) => localStorage.removeItem(savedScreenKey(path)));

/** Saves Home and the grid whenever they stand still, for `cover.ts` to show while the next visit starts. */
export function saveScreens(root: HTMLElement) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function saveWhenStill() {
    clearTimeout(timer);
    timer = setTimeout(() => save(root), STILL_MS);
  }
  saveWhenStill();
  new MutationObserver(saveWhenStill).observe(root, { childList: true, subtree: true, characterData: true });
  // A picture must not show another club, or deny what the member has just done.
  useCurrentClub.subscribe((now, before) => before.club && now.club?.id !== before.club.id && forget());
  onLiveEvent('write.answered', () => {
    forget();
    saveWhenStill();
  });
}
