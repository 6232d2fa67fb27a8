/** Has a browser save the app's files, so that it can start with no server. The app runs on if it refuses. */
export function keepAppFiles() {
  if (!__DEV__) navigator.serviceWorker?.register('/service-worker.js').catch(() => {});
}
