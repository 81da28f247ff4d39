import { createContext, use, type ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

const IsInModalContext = createContext(false);

export interface ModalWindowProps {
  label: string;
  onRequestClose: () => void;
  children: ReactNode;
}

/**
 * A transparent native window. On iOS, one inside another is an overlay: dismissing a view
 * controller that presents a second one dismisses only the second, and leaves the app frozen.
 */
export function ModalWindow({ label, onRequestClose, children }: ModalWindowProps): ReactNode {
  if (use(IsInModalContext) && Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>
    );
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      <IsInModalContext value>{children}</IsInModalContext>
    </Modal>
  );
}
