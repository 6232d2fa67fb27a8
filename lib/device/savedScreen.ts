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
