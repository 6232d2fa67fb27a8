import { Fragment } from 'react';
import { ScrollView, View } from 'react-native';

import type { FormScrollProps } from './keyboard';

// A browser makes room for the keyboard, and brings the focused input into view, by itself.

export const KeyboardProvider = Fragment;

export const AboveKeyboard = View;

export function FormScroll({ footer, bottomInset: _, ...props }: FormScrollProps) {
  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" {...props} />
      {footer}
    </>
  );
}
