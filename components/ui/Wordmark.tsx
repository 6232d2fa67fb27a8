import { Text } from './Text';

/** The app's two-colour mark. It is a logo, the same in every language. */
export function Wordmark() {
  return (
    <Text variant="title" tone="accent" allowFontScaling={false} aria-hidden>
      BV
      <Text variant="title" allowFontScaling={false} tone="partner">
        C
      </Text>
    </Text>
  );
}
