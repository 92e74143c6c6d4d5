import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { useContext, useLayoutEffect, type PropsWithChildren } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../theme/tokens';
import { ModalQueueProvider, useCanPresentModal } from './modalQueue';

const MARGIN = 16;

interface OverlayProps extends PropsWithChildren {
  label: string;
  position: 'bottom' | 'center';
  onClose(): void;
}

function QueuedModal({ label, position, onClose, children }: OverlayProps) {
  const insets = useSafeAreaInsets();
  const canPresent = useCanPresentModal();
  // KeyboardAvoidingView ignores a keyboard that was open before it mounted.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  if (!canPresent) return null;

  const isCentered = position === 'center';
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        // The content's padding for the bottom inset goes behind the keyboard.
        keyboardVerticalOffset={Math.min(0, MARGIN - insets.bottom)}
        style={{ flex: 1, backgroundColor: colors.scrim }}
      >
        <View
          className={`flex-1 ${isCentered ? 'justify-center px-6' : 'justify-end'}`}
          style={{
            paddingTop: insets.top + MARGIN,
            paddingBottom: isCentered ? insets.bottom + MARGIN : 0,
          }}
          onAccessibilityEscape={onClose}
        >
          <Pressable aria-hidden tabIndex={-1} className="absolute inset-0" onPress={onClose} />
          <ModalQueueProvider>{children}</ModalQueueProvider>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** A link or a notification can open another screen, which a native modal would cover. */
function ScreenModal(props: OverlayProps) {
  return useIsFocused() ? <QueuedModal {...props} /> : null;
}

/** The modal layer of Sheet and Dialog. Android's back button and a tap outside close it. */
export function Overlay(props: OverlayProps) {
  const isInScreen = useContext(NavigationContext) !== undefined;
  return isInScreen ? <ScreenModal {...props} /> : <QueuedModal {...props} />;
}
