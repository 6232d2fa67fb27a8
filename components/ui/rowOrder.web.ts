export const rowProps = (index: number) => ({ dataSet: { row: index } });

/**
 * FlashList reuses its cells and places them with styles, so after a scroll their order in the page is not the
 * one on screen. The Tab key and screen readers follow the page.
 */
function putRowsInOrder() {
  const cells = [...document.querySelectorAll<HTMLElement>('[data-row]')]
    .sort((first, second) => Number(first.dataset.row) - Number(second.dataset.row))
    .flatMap((row) => row.parentElement ?? []);
  for (const list of new Set(cells.map((cell) => cell.parentElement))) {
    const ordered = cells.filter((cell) => cell.parentElement === list);
    if (ordered.every((cell, index) => cell === list?.children[index])) continue;
    // Moving a cell would take its focus away, so the others move around it.
    const fixed = Math.max(
      0,
      ordered.findIndex((cell) => cell.contains(document.activeElement)),
    );
    ordered[fixed]?.before(...ordered.slice(0, fixed));
    ordered[fixed]?.after(...ordered.slice(fixed + 1));
  }
}

addEventListener('keydown', ({ key }) => key === 'Tab' && putRowsInOrder(), true);
addEventListener(
  'focusin',
  ({ target }) => target instanceof Element && target.closest('[data-row]') && putRowsInOrder(),
);
