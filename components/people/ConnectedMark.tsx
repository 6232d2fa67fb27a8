import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useText } from '@/lib/i18n';

export function ConnectedMark() {
  const { t } = useText();
  return (
    <View accessible role="img" aria-label={t('social.connections.connected')}>
      <Icon name="people" tone="partner" size={18} />
    </View>
  );
}
