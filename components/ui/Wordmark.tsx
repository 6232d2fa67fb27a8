import { useAccent } from '@/lib/theme';

import { Text } from './Text';

/** The app's two-colour mark. It is a logo, the same in every language. */
export function Wordmark() {
  const { partner } = useAccent();
  return (
    <Text variant="title" tone="accent" allowFontScaling={false} aria-hidden>
      BV
      <Text variant="title" allowFontScaling={false} style={{ color: partner }}>
        C
      </Text>
    </Text>
  );
}
