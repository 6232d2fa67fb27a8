/** The first screens of a visit, of which the browser keeps a picture in markup. */
export const SAVED_SCREENS = ['/', '/courts'];

export interface SavedScreen {
  /** The stored session that it belongs to. */
  session: string | null;
  /** The end of the club's day, after which its "Today" would be wrong. */
  until: number;
  width: number;
  css: string;
  html: string;
}

/** The prefix has it erased at sign-out. */
export const savedScreenKey = (path: string) => `personal.screen.${path}`;
export const storedSession = () => localStorage.getItem('personal.session');
/** Whether the page shows a whole screen, with nothing loading. */
export const isDrawn = (root: Element) =>
  root.querySelector('[role=main]') !== null && root.querySelector('[role=progressbar]') === null;

/** An app that is waiting for the network has done all that it can. */
const PATIENCE_MS = 1500;

export const whenDrawn = (root: Element) =>
  new Promise<void>((resolve) => {
    const finish = () => resolve(watcher.disconnect());
    const watcher = new MutationObserver(() => (isDrawn(root) ? finish() : setTimeout(finish, PATIENCE_MS)));
    watcher.observe(root, { childList: true, subtree: true });
  });

/** A hidden tab paints nothing. */
const HIDDEN_TAB_MS = 200;

export const afterPaint = () =>
  new Promise((painted) => {
    requestAnimationFrame(() => setTimeout(painted));
    setTimeout(painted, HIDDEN_TAB_MS);
  });
