import { memo } from 'react';

import { Icon } from '@/components/ui/Icon';

import { cellLayout, type CellProps, TONES } from './cellLooks';

/** Bare elements, styled by `CellStyles`: a day has hundreds of cells, and a Pressable costs many times as much. */
export const GridCell = memo(function GridCell(props: CellProps) {
  const { look, icon, title, detail, spoken, offset, isNew } = props;
  const { box, hasLabel, labelCount, titleLines, detailLines } = cellLayout(props);
  const cell = { className: `cell ${look}`, 'aria-label': spoken, style: box };

  if (look === 'idle') {
    return (
      <div {...cell} role="img">
        {title}
      </div>
    );
  }
  return (
    <button
      {...cell}
      className={`${cell.className} pressable`}
      data-enter={isNew ? 'grow' : undefined}
      // The grid is one tab stop, and the arrow keys move inside it.
      tabIndex={-1}
      onClick={() => props.onPress(offset)}
      // Not on a pointer's touch, which also begins every swipe.
      onMouseDown={() => props.onPressIn(offset)}
    >
      {hasLabel
        ? Array.from({ length: labelCount }, (_, index) => (
            <span key={index} className="label">
              <span
                className={titleLines === 1 ? 'title line' : 'title'}
                style={{ WebkitLineClamp: titleLines }}
              >
                {icon && <Icon name={icon} size={12} tone={TONES[look]} />} {title}
              </span>
              <span className="detail" style={{ WebkitLineClamp: detailLines }}>
                {detail}
              </span>
            </span>
          ))
        : title}
    </button>
  );
});
