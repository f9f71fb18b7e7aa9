import type { ReactNode } from 'react';
import { Modal } from 'react-native';

export interface LayerProps {
  label: string;
  /** Called for Escape and for Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

/** A window over the app that holds the focus. The newest is on top. */
export function Layer({ label, onClose, children }: LayerProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
