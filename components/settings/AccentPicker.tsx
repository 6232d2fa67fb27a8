import { View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { cardSurface } from '@/components/ui/surfaces';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useText } from '@/lib/i18n';
import { accentNames, accentPairs, radius, space, themedStyles, useScheme } from '@/lib/theme';
import { usePreferences } from '@/store/usePreferences';

export function AccentPicker() {
  const styles = useStyles();
  const { t } = useText();
  const current = usePreferences((preferences) => preferences.accent);
  const scheme = useScheme();
  return (
    <Field label={t('profile.accent')}>
      <Row equal role="radiogroup" aria-label={t('profile.accent')}>
        {accentNames.map((name) => {
          const { accent, accentText, partner } = accentPairs[scheme][name];
          const chosen = name === current;
          return (
            <Touchable
              key={name}
              role="radio"
              aria-checked={chosen}
              onPress={() => usePreferences.setState({ accent: name })}
              style={[styles.choice, chosen && { borderColor: accentText }]}
            >
              <View style={styles.pair}>
                <View style={[styles.disc, { backgroundColor: partner }]} />
                <View style={[styles.disc, styles.front, { backgroundColor: accent }]}>
                  {chosen && <Icon name="checkmark" size={16} tone="onAccent" />}
                </View>
              </View>
              <Text variant="caption" center>
                {t(`profile.accents.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  choice: { ...cardSurface(colors), alignItems: 'center', gap: space.xs, paddingVertical: 10 },
  pair: { flexDirection: 'row-reverse' },
  disc: { width: 26, height: 26, borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
  front: { marginRight: -10 },
}));
