import { StyleSheet } from 'react-native';

import { space } from '@/lib/theme';

import { Button } from './Button';
import { Row } from './Layout';
import { Text } from './Text';
import type { Action } from './types';

export function SectionHead({ title, action }: { title: string; action?: Action }) {
  return (
    <Row spread style={styles.head}>
      <Text variant="overline" tone="muted" role="heading">
        {title}
      </Text>
      {action && <Button {...action} variant="plain" compact style={styles.action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  head: { marginTop: space.md },
  // A full touch target that does not make the head taller.
  action: { marginVertical: -space.md, marginRight: -space.md },
});
