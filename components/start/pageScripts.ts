type Step = 'data' | 'drawing';

const linksOf = (step: Step) => [...document.querySelectorAll<HTMLLinkElement>(`link[data-step=${step}]`)];

/** Runs the scripts that the built page names for a step, in order. Gives the last, or none under Expo's own commands. */
export function runScriptsOf(step: Step) {
  const scripts = linksOf(step).map(({ href }) =>
    Object.assign(document.createElement('script'), { src: href, async: false }),
  );
  document.body.append(...scripts);
  return scripts.at(-1);
}

/** The data script has the line to itself, so that it arrives sooner and runs while the larger ones download. */
export function downloadInTurn() {
  new PerformanceObserver((_, observer) => {
    if (linksOf('data').some(({ href }) => performance.getEntriesByName(href).length === 0)) return;
    observer.disconnect();
    for (const link of linksOf('drawing')) Object.assign(link, { as: 'script', rel: 'preload' });
  }).observe({ type: 'resource', buffered: true });
}
