import type { Href } from 'expo-router';

export interface SheetExits {
  /** Closes the sheet and opens a screen. */
  onLeave: (href: Href) => void;
  onClose: () => void;
}
