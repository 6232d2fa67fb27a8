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
