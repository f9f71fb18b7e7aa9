import type { ReactNode } from 'react';
import { Modal } from 'react-native';

export interface LayerProps {
  label: string;
  /** Called for Escape and for Android's back button. */
  onClose: () => void;
  /** Another layer lies on top of this one. */
  covered: boolean;
  children: ReactNode;
}

/** A window over the app that holds the focus. The newest is on top. */
export function Layer({ label, onClose, covered, children }: LayerProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={covered}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
