import { StyleSheet, View } from 'react-native';

import { cardSurface } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useText } from '@/lib/i18n';
import { accentNames, accentPairs, radius, space } from '@/lib/theme';
import { usePreferences } from '@/store/usePreferences';

export function AccentPicker() {
  const { t } = useText();
  const current = usePreferences((preferences) => preferences.accent);
  return (
    <Field label={t('profile.accent')}>
      <Row equal role="radiogroup" aria-label={t('profile.accent')}>
        {accentNames.map((name) => {
          const { accent, partner } = accentPairs[name];
          const chosen = name === current;
          return (
            <Touchable
              key={name}
              role="radio"
              aria-checked={chosen}
              onPress={() => usePreferences.setState({ accent: name })}
              style={[styles.choice, chosen && { borderColor: accent }]}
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

const styles = StyleSheet.create({
  choice: { ...cardSurface, alignItems: 'center', gap: space.xs, paddingVertical: 10 },
  pair: { flexDirection: 'row-reverse' },
  disc: { width: 26, height: 26, borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
  front: { marginRight: -10 },
});
