import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useText } from '@/lib/i18n';

export function LegalLinks() {
  const { t } = useText();
  return (
    <View>
      <Text variant="caption" tone="muted" center>
        {t('account.agreement')}
      </Text>
      <Row wrap style={styles.links}>
        <Button variant="plain" compact label={t('account.terms')} onPress={() => router.push('/terms')} />
        <Button
          variant="plain"
          compact
          label={t('account.privacy')}
          onPress={() => router.push('/privacy')}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ links: { justifyContent: 'center' } });
