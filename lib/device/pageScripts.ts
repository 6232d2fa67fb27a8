import type { Language } from '@/types/people';

type Step = 'data' | 'drawing' | 'grid';

/** A link to this address draws its screen at once, from the grid's own script. */
export const opensOnGrid = () => location.pathname === '/courts';

const elementsOf = (step: Step | Language) => [...document.querySelectorAll(`[data-step=${step}]`)];

/** Expo's own commands write a page that names no steps. */
export const hasSteps = () => elementsOf('drawing').length > 0;

/** A script that the page carries as text gets an address too, since only then is it compiled off the main thread. */
function addressOf(element: Element) {
  if (element instanceof HTMLLinkElement) return element.href;
  element.remove();
  return URL.createObjectURL(new Blob([element.textContent], { type: 'text/javascript' }));
}

const run = (src: string) =>
  new Promise((onload, onerror) => {
    document.body.append(
      Object.assign(document.createElement('script'), { src, async: false, onload, onerror }),
    );
  });

const runs = new Map<Step, Promise<unknown>>();

/** Runs the scripts that the built page names for a step, in order and once. After a failure it may be asked again. */
export function runScriptsOf(step: Step) {
  const running = runs.get(step) ?? Promise.all(elementsOf(step).map((element) => run(addressOf(element))));
  runs.set(step, running);
  running.catch(() => runs.delete(step));
  return running;
}

export function downloadScriptsOf(step: Step | Language) {
  for (const link of elementsOf(step)) Object.assign(link, { as: 'script', rel: 'preload' });
}
