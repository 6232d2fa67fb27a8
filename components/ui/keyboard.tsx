import { type ReactNode, useState } from 'react';
import type { ScrollViewProps, ViewProps } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

export { KeyboardProvider } from 'react-native-keyboard-controller';

/** Room under an input for its hint or error. */
const CLEARANCE = 32;

/** Gives up the room that the keyboard takes, for a list or a dialog. */
export const AboveKeyboard = (props: ViewProps) => (
  <KeyboardAvoidingView behavior="padding" automaticOffset {...props} />
);

export interface FormScrollProps extends ScrollViewProps {
  /** Stays in view under the content. */
  footer: ReactNode;
  /** How far above the screen's foot it ends. */
  bottomInset: number;
}

/** Scrolls content that may hold inputs, and keeps the focused one and the footer above the keyboard. */
export function FormScroll({ footer, bottomInset, ...props }: FormScrollProps) {
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        // The keyboard's room counts as content, so a short sheet grows by it.
        mode="layout"
        bottomOffset={footerHeight + CLEARANCE}
        keyboardShouldPersistTaps="handled"
        {...props}
      />
      <KeyboardStickyView
        offset={{ opened: bottomInset }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        {footer}
      </KeyboardStickyView>
    </>
  );
}
