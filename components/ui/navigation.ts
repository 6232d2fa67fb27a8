import { type Href, router } from 'expo-router';

/** After a reload or a deep link there is no screen underneath, so back leads to `fallback`. */
export function goBack(fallback: Href = '/') {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

// Kept outside React, because the navigator asks before the saved form has rendered again.
let justSaved = false;

export const wasJustSaved = () => justSaved;

export function forgetSave() {
  justSaved = false;
}

/** Leaves a form after its save, without the question about unsaved changes. */
export function leaveSaved(navigate: () => void = goBack) {
  justSaved = true;
  navigate();
}

/** Opens a screen with nothing underneath it. */
export function startOver(href: Href) {
  if (router.canDismiss()) router.dismissAll();
  router.replace(href);
}

/** Whether a `next` parameter is an address inside the app, and so safe to follow. */
export const isAppPath = (next: unknown): next is Href & string =>
  typeof next === 'string' && /^\/(?![/\\])[^\s]*$/.test(next);
