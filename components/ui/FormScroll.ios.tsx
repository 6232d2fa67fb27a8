import { useRef } from 'react';
import { type HostInstance, ScrollView, type ScrollViewProps, TextInput } from 'react-native';

/** Room under an input for its hint or error. */
const CLEARANCE = 32;

/** iOS leaves a multiline input behind the keyboard, so this follows the focused input as the room shrinks. */
export function FormScroll(props: ScrollViewProps) {
  const scroller = useRef<ScrollView>(null);
  const focused = useRef<Pick<HostInstance, 'measureInWindow'>>(null);
  const offset = useRef(0);

  function revealFocused() {
    focused.current?.measureInWindow((_left, top, _width, height) =>
      scroller.current
        ?.getNativeScrollRef()
        ?.measureInWindow((_viewLeft, viewTop, _viewWidth, viewHeight) => {
          const hidden = top + height + CLEARANCE - (viewTop + viewHeight);
          if (hidden > 0) scroller.current?.scrollTo({ y: offset.current + hidden });
        }),
    );
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      ref={scroller}
      onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
      onLayout={revealFocused}
      onContentSizeChange={revealFocused}
      onFocus={(event) => {
        // An input in a sheet is no concern of the screen around it.
        event.stopPropagation();
        focused.current = TextInput.State.currentlyFocusedInput();
        revealFocused();
      }}
      onBlur={() => (focused.current = null)}
    />
  );
}
