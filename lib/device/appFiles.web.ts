import { ctx as screens } from 'expo-router/_ctx';

/** Leaves the first screen's own requests the line to themselves. */
const HEAD_START_MS = 1000;

/** Loads the screens that were left out of the first download, then has the browser save them all. */
export async function keepAppFiles() {
  if (__DEV__) return;
  await new Promise((resolve) => setTimeout(resolve, HEAD_START_MS));
  for (const screen of screens.keys()) await screens(screen);
  await document.fonts.ready;
  await navigator.serviceWorker.register('/service-worker.js');
  const { active } = await navigator.serviceWorker.ready;
  active?.postMessage(performance.getEntriesByType('resource').map(({ name }) => name));
}
