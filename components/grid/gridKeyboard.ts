import type { KeyboardEvent } from 'react';

const DIRECTIONS: Partial<Record<string, { across: number; down: number }>> = {
  ArrowLeft: { across: -1, down: 0 },
  ArrowRight: { across: 1, down: 0 },
  ArrowUp: { across: 0, down: -1 },
  ArrowDown: { across: 0, down: 1 },
};

const cellsOf = (grid: HTMLElement) =>
  [...grid.querySelectorAll('button')].map((cell) => ({ cell, box: cell.getBoundingClientRect() }));

function focus(cell: HTMLElement | undefined) {
  cell?.focus({ preventScroll: true });
  cell?.scrollIntoView({ block: 'nearest', inline: 'nearest' });
}

/** Focuses the top left cell of those in view. */
export function focusFirstCell(grid: HTMLElement) {
  const view = grid.getBoundingClientRect();
  const top = view.top + parseFloat(grid.style.scrollPaddingTop);
  const left = view.left + parseFloat(grid.style.scrollPaddingLeft);
  const inView = cellsOf(grid).filter(({ box }) => box.top >= top && box.left >= left);
  focus(inView.sort((one, other) => one.box.top - other.box.top)[0]?.cell);
}

/** Arrow keys go to the nearest cell that way, by position, since a booking can be many rows tall. */
export function moveFocus(event: KeyboardEvent<HTMLElement>) {
  const { key, target, currentTarget: grid } = event;
  const direction = DIRECTIONS[key];
  if (!direction || !(target instanceof HTMLElement)) return;
  event.preventDefault();
  if (target === grid) return focusFirstCell(grid);

  const from = target.getBoundingClientRect();
  const isThatWay = ({ left, top }: DOMRect) =>
    Math.sign(Math.round(left - from.left)) === direction.across &&
    (direction.down === 0 || Math.sign(top - from.top) === direction.down);
  const across = ({ left }: DOMRect) => Math.round(Math.abs(left - from.left));
  const down = ({ top, bottom }: DOMRect) => Math.max(0, top - from.top, from.top - bottom);
  const [nearest] = cellsOf(grid)
    .filter(({ box }) => isThatWay(box))
    .sort((one, other) => across(one.box) - across(other.box) || down(one.box) - down(other.box));
  focus(nearest?.cell);
}
