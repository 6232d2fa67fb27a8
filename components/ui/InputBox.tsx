import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { fonts, radius, space, themedStyles, useAccent, useColors, useScheme } from '@/lib/theme';

import { inputSurface } from './surfaces';
import { MAX_TEXT_SCALE } from './Text';

export interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The framed input that text and search fields share. */
export function InputBox({ invalid, leading, trailing, style, onFocus, onBlur, ...props }: InputBoxProps) {
  const colors = useColors();
  const styles = useStyles();
  const { accent, accentText } = useAccent();
  const scheme = useScheme();
  const [focused, setFocused] = useState(false);
  const color = invalid ? colors.dangerText : focused ? accentText : colors.inputEdge;
  return (
    <View style={[styles.box, { borderColor: color }, focused && { boxShadow: `0 0 0 1px ${color}` }]}>
      {leading ? <View style={styles.leading}>{leading}</View> : null}
      <TextInput
        placeholderTextColor={colors.muted}
        selectionColor={accent}
        keyboardAppearance={scheme}
        cursorColor={accentText}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        aria-invalid={invalid}
        {...props}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline, style]}
      />
      {trailing}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  box: inputSurface(colors),
  leading: { paddingLeft: space.md, marginRight: -space.xs },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 14,
    paddingVertical: space.md,
    borderRadius: radius.input,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, maxHeight: 240, textAlignVertical: 'top' },
}));
