import type { ReactNode } from 'react';
import { Modal, Platform } from 'react-native';

export interface TopLayerProps {
  label: string;
  /** It lies over another layer. */
  isNested: boolean;
  /** Another layer lies over it. */
  isCovered: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** Shows its children above the whole app. */
export function TopLayer({ label, isCovered, onClose, children }: TopLayerProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      // In a browser, a covered sheet loses its role but would still be announced as modal.
      aria-hidden={isCovered && Platform.OS === 'web'}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
