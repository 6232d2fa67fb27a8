/** Has the browser ask before a reload or a closed tab. Returns how to stop. */
export function askBeforeUnload() {
  const ask = (event: Event) => event.preventDefault();
  addEventListener('beforeunload', ask);
  return () => removeEventListener('beforeunload', ask);
}

/** The browser's back button changes the address before the app can refuse to leave. */
export function restoreAddress(pathname: string) {
  if (location.pathname !== pathname) history.forward();
}

let catcher: { pathname: string; onBack: () => void } | undefined;

// Listeners run in the order in which they were added, so renderWeb.ts imports this before the router starts.
addEventListener('popstate', (event) => {
  if (!catcher || location.pathname === catcher.pathname) return;
  event.stopImmediatePropagation();
  catcher.onBack();
});

/** The router follows the browser's back button without asking the screen, so `onBack` gets it instead. Returns how to stop. */
export function catchBack(pathname: string, onBack: () => void) {
  catcher = { pathname, onBack };
  return () => void (catcher = undefined);
}
