import { type CSSProperties, useEffectEvent, useLayoutEffect, useRef } from 'react';

import { space, useColors } from '@/lib/theme';

import { CellStyles } from './CellStyles';
import { focusFirstCell, moveFocus } from './gridKeyboard';
import type { PinnedFrameProps } from './pinnedFrameProps';

/** One scroller with sticky edges, which the browser's compositor keeps in place. It is a single tab stop. */
export function PinnedFrame(props: PinnedFrameProps) {
  const { label, header, side, children, headerHeight, sideWidth, bodyWidth, top, anchor } = props;
  const ground = { backgroundColor: useColors().page };
  const pinned = { ...styles.pinned, ...ground };
  const scroller = useRef<HTMLDivElement>(null);

  const scrollToTop = useEffectEvent(() => {
    if (top !== null) scroller.current?.scrollTo({ top });
  });
  useLayoutEffect(() => scrollToTop(), [anchor]);

  return (
    <div
      ref={scroller}
      role="group"
      aria-label={label}
      tabIndex={0}
      onScroll={({ currentTarget }) => props.onScrollAcross(currentTarget.scrollLeft)}
      onFocus={({ target, currentTarget, relatedTarget }) => {
        const isTabbingIn = target === currentTarget && !currentTarget.contains(relatedTarget);
        if (isTabbingIn && target.matches(':focus-visible')) focusFirstCell(currentTarget);
      }}
      onKeyDown={moveFocus}
      style={{ ...styles.scroller, ...ground, scrollPaddingTop: headerHeight, scrollPaddingLeft: sideWidth }}
    >
      <CellStyles />
      <div
        style={{
          ...styles.sheet,
          gridTemplateColumns: `${sideWidth}px ${bodyWidth}px`,
          gridTemplateRows: `${headerHeight}px auto`,
        }}
      >
        <div style={{ ...pinned, top: 0, left: 0, zIndex: 2 }} />
        <div style={{ ...pinned, top: 0, display: 'flex' }}>{header}</div>
        <div style={{ ...pinned, left: 0 }}>{side}</div>
        <div style={styles.body}>{children}</div>
      </div>
    </div>
  );
}

const styles = {
  scroller: {
    flex: '1 1 0',
    overflow: 'auto',
    overscrollBehavior: 'contain',
    outlineOffset: -2,
  },
  sheet: {
    display: 'grid',
    width: 'max-content',
    margin: '0 auto',
    paddingRight: space.sm,
    paddingBottom: space.sm,
  },
  pinned: { position: 'sticky', zIndex: 1 },
  body: { position: 'relative', zIndex: 0 },
} satisfies Record<string, CSSProperties>;
