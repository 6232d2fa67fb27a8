import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Frame } from '@/components/ui/Frame';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { usePageTitle } from '@/components/ui/usePageTitle';
import { useText } from '@/lib/i18n';
import { colors, space } from '@/lib/theme';

import { Logo } from './Logo';

/** The front door: the app's name over a narrow form. */
export function AuthFrame({ title, children }: { title: string; children: ReactNode }) {
  const { t } = useText();
  usePageTitle(title);
  return (
    <Frame>
      <Column style={styles.column}>
        <View style={styles.brand}>
          <Logo />
          <Text variant="display" tone="accent" center role="heading" style={styles.name}>
            {t('account.brand.sport')}{' '}
            <Text variant="display" tone="partner">
              {t('account.brand.club')}
            </Text>
          </Text>
          <Text variant="small" tone="secondary" center>
            {t('account.tagline')}
          </Text>
        </View>
        {children}
      </Column>
    </Frame>
  );
}

export function OrDivider() {
  const { t } = useText();
  return (
    <Row gap="md">
      <View style={styles.rule} />
      <Text variant="caption" tone="muted">
        {t('account.or')}
      </Text>
      <View style={styles.rule} />
    </Row>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 400,
    padding: space.xs,
  },
  brand: { alignItems: 'center', gap: space.xs, marginVertical: space.md },
  name: { marginTop: space.sm },
  rule: { flex: 1, height: 1, backgroundColor: colors.border },
});
