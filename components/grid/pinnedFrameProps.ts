import type { ReactNode } from 'react';

/** A body that scrolls both ways, under a header and beside a column that each follow it one way. */
export interface PinnedFrameProps {
  /** Names the frame where it takes keyboard focus. */
  label: string;
  header: ReactNode;
  side: ReactNode;
  children: ReactNode;
  headerHeight: number;
  sideWidth: number;
  bodyWidth: number;
  /** Where it is scrolled to at first, and again whenever `anchor` changes. With null it stays where it is. */
  top: number | null;
  anchor: string;
  onScrollAcross: (left: number) => void;
  /** For a pull on a phone. */
  onRefresh: () => unknown;
}
