/** Has the browser save the files that the app loaded, so that it can start with no server. */
export async function keepAppFiles() {
  if (__DEV__) return;
  await navigator.serviceWorker.register('/service-worker.js');
  const { active } = await navigator.serviceWorker.ready;
  await document.fonts.ready;
  active?.postMessage(performance.getEntriesByType('resource').map(({ name }) => name));
}
