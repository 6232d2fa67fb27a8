import { ScrollView, type ScrollViewProps } from 'react-native';

/** Scrolls content that may hold inputs. Android and browsers bring the focused one into view themselves. */
export const FormScroll = (props: ScrollViewProps) => (
  <ScrollView keyboardShouldPersistTaps="handled" {...props} />
);
