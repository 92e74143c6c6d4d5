import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface OverlayProps extends PropsWithChildren {
  label: string;
  position: 'bottom' | 'center';
  onClose(): void;
}

/** The modal layer of Sheet and Dialog. Android's back button and a tap outside close it. */
export function Overlay({ label, position, onClose, children }: OverlayProps) {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View
          className={`flex-1 bg-scrim ${position === 'bottom' ? 'justify-end' : 'justify-center p-6'}`}
          style={{ paddingTop: insets.top + 16 }}
          onAccessibilityEscape={onClose}
        >
          <Pressable aria-hidden tabIndex={-1} className="absolute inset-0" onPress={onClose} />
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
