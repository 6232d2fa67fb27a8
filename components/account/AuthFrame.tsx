import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Frame } from '@/components/ui/Frame';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { usePageTitle } from '@/components/ui/usePageTitle';
import { useText } from '@/lib/i18n';
import { space, themedStyles } from '@/lib/theme';

import { Logo } from './Logo';

interface Props {
  title: string;
  /** Stands under the logo in place of the app's name. */
  heading?: ReactNode;
  children: ReactNode;
}

/** The front door: the logo and the app's name over a narrow form. */
export function AuthFrame({ title, heading, children }: Props) {
  const styles = useStyles();
  usePageTitle(title);
  return (
    <Frame>
      <Column style={styles.column}>
        <View style={styles.brand}>
          <Logo />
          {heading ?? <Brand />}
        </View>
        {children}
      </Column>
    </Frame>
  );
}

function Brand() {
  const { t } = useText();
  return (
    <>
      <Text variant="display" tone="accent" center role="heading">
        {t('account.brand.sport')}{' '}
        <Text variant="display" tone="partner">
          {t('account.brand.club')}
        </Text>
      </Text>
      <Text variant="small" tone="secondary" center>
        {t('account.tagline')}
      </Text>
    </>
  );
}

export function OrDivider() {
  const styles = useStyles();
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

const useStyles = themedStyles((colors) => ({
  column: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 400,
    padding: space.xs,
  },
  brand: { alignItems: 'center', gap: space.sm, marginVertical: space.md },
  rule: { flex: 1, height: 1, backgroundColor: colors.border },
}));
