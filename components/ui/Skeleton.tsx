import { View } from 'react-native';

import { useText } from '@/lib/i18n';
import { radius, space, themedStyles } from '@/lib/theme';

import { Column, Fill, Row } from './Layout';
import { cardSurface } from './surfaces';

interface Props {
  shape?: 'card' | 'row';
  count?: number;
}

export function Skeleton({ shape = 'card', count = shape === 'card' ? 1 : 6 }: Props) {
  const styles = useStyles();
  const { t } = useText();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')} gap="sm">
      {Array.from({ length: count }, (_, index) => (
        <Row key={index} gap="md" style={styles[shape]}>
          {shape === 'row' && <View style={styles.disc} />}
          <Fill gap={shape === 'row' ? 'sm' : 'lg'}>
            <View style={[styles.bar, styles.half]} />
            <View style={[styles.bar, styles.long]} />
            {shape === 'card' && <View style={[styles.bar, styles.half]} />}
          </Fill>
        </Row>
      ))}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { ...cardSurface(colors), padding: space.lg },
  row: { ...cardSurface(colors), padding: space.md },
  disc: { width: 32, height: 32, borderRadius: radius.pill, backgroundColor: colors.raised },
  bar: { height: 12, borderRadius: radius.pill, backgroundColor: colors.raised },
  half: { width: '45%' },
  long: { width: '80%' },
}));
