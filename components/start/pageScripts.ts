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

/** The page does not fetch these itself, so that the data script gets a head start, and runs while they download. */
export function downloadDrawingScripts() {
  for (const link of linksOf('drawing')) Object.assign(link, { as: 'script', rel: 'preload' });
}
