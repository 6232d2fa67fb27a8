import { View } from 'react-native';

import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useText } from '@/lib/i18n';
import { radius, themedStyles } from '@/lib/theme';

/** The last results as a row of letters, the newest at the end. */
export function RecentForm({ form }: { form: boolean[] }) {
  const { t } = useText();
  const styles = useStyles();
  if (form.length === 0) return null;
  const results = form.map((won) => t(won ? 'matches.history.won' : 'matches.history.lost')).join(', ');
  return (
    <Row spread wrap accessible role="img" aria-label={`${t('matches.progress.form')}: ${results}`}>
      <Text variant="small" tone="secondary">
        {t('matches.progress.form')}
      </Text>
      <Row gap="xs">
        {form.map((won, index) => (
          <View key={index} style={[styles.result, won && styles.won]}>
            <Text variant="overline" tone={won ? 'onAccent' : 'secondary'}>
              {t(won ? 'matches.progress.winLetter' : 'matches.progress.lossLetter')}
            </Text>
          </View>
        ))}
      </Row>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  result: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.raised,
  },
  won: { backgroundColor: colors.success },
}));
