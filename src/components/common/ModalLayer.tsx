import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { use, useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectUiLanguage } from '../../store/selectors';
import { modalMounted, modalUnmounted } from '../../store/slices/device';
import { PrivacyCover } from '../privacy/PrivacyCover';

import { LanguageScope } from './LanguageScope';
import { ModalWindow, type ModalWindowProps } from './ModalWindow';
import { ToastHost } from './ToastHost';

/** A modal would cover a screen that opens above its own, as after a tap on a reminder. */
function FocusGate({ children }: PropsWithChildren): ReactNode {
  return useIsFocused() ? children : null;
}

/**
 * A modal is a native window of its own, so it repeats the root's direction, toast and cover.
 * iOS presents one modal for each parent: render a second one inside the first, not beside it.
 */
export function ModalLayer({ label, onRequestClose, children }: ModalWindowProps): ReactNode {
  const isInNavigator = use(NavigationContext) !== undefined;
  const language = useAppSelector(selectUiLanguage);
  const dispatch = useAppDispatch();

  useEffect(() => {
    dispatch(modalMounted());
    return () => void dispatch(modalUnmounted());
  }, [dispatch]);

  const modal = (
    <ModalWindow label={label} onRequestClose={onRequestClose}>
      <GestureHandlerRootView style={styles.fill}>
        <LanguageScope
          language={language}
          onAccessibilityEscape={onRequestClose}
          style={styles.fill}
        >
          {children}
          <ToastHost />
          <PrivacyCover />
        </LanguageScope>
      </GestureHandlerRootView>
    </ModalWindow>
  );

  return isInNavigator ? <FocusGate>{modal}</FocusGate> : modal;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
