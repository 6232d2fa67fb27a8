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

let unsavedForms = 0;

export const hasUnsavedForm = () => unsavedForms > 0;

/** An effect for a form, for as long as it has unsaved changes. */
export function countAsUnsaved() {
  unsavedForms += 1;
  return () => void (unsavedForms -= 1);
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

/** Goes back down to a tab. `navigate` would put a second set of tabs over the open screens. */
export function openTab(href: Href) {
  if (!router.canDismiss()) return router.navigate(href);
  // In one step, the tab would take the earlier tab's place in the browser's history.
  router.dismissAll();
  setTimeout(() => router.navigate(href));
}

/** Whether a `next` parameter is an address inside the app, and so safe to follow. */
export const isAppPath = (next: unknown): next is Href & string =>
  typeof next === 'string' && /^\/(?![/\\])[^\s]*$/.test(next);
