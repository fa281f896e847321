import type { ReactNode } from 'react';
import { Modal } from 'react-native';

type OverlayProps = { label: string; onClose: () => void; children: ReactNode };

/** Lies over the whole app while it is mounted, with Escape, Android's Back and a focus trap. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={label}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
