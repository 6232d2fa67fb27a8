import { memo } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColumnMargin } from '@/components/ui/Frame';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useText } from '@/lib/i18n';
import { themedStyles } from '@/lib/theme';

const BAR_HEIGHT = 58;

const TABS = [
  { name: 'index', text: 'home', icon: 'home' },
  { name: 'courts', text: 'courts', icon: 'grid' },
  { name: 'ranking', text: 'ranking', icon: 'podium' },
  { name: 'events', text: 'events', icon: 'trophy' },
  { name: 'club', text: 'club', icon: 'people' },
  { name: 'profile', text: 'profile', icon: 'person' },
] as const;

interface Props {
  current?: string;
  onOpen: (name: string) => void;
}

/** The router's own bar has three times the views, and renders them three times before the first screen shows. */
export const TabBar = memo(function TabBar({ current, onOpen }: Props) {
  const { t } = useText();
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom;
  const paddingHorizontal = useColumnMargin();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom, paddingHorizontal }]}>
      {TABS.map(({ name, text, icon }) => {
        const isOpen = name === current;
        const tone = isOpen ? 'accent' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={t(`common.tabs.${text}`)}
            aria-selected={isOpen}
            onPress={() => onOpen(name)}
            style={styles.tab}
          >
            <Icon name={isOpen ? icon : `${icon}-outline`} size={23} tone={tone} />
            <Text variant="tiny" tone={tone} allowFontScaling={false} numberOfLines={1}>
              {t(`common.tabs.${text}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  tab: { flex: 1, height: BAR_HEIGHT, alignItems: 'center', justifyContent: 'center', gap: 2 },
}));
