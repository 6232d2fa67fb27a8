import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { InboxBell } from '@/components/notifications/InboxBell';
import { space, TOUCH_TARGET } from '@/lib/theme';

import { Frame, type FrameProps } from './Frame';
import { Header } from './Header';
import { Wordmark } from './Wordmark';

interface Props extends FrameProps {
  title: string;
  actions?: ReactNode;
}

export function TabScreen({ title, actions, ...frame }: Props) {
  const mark = (
    <View style={styles.mark}>
      <Wordmark />
    </View>
  );
  const buttons = (
    <>
      {actions}
      <InboxBell />
    </>
  );
  return (
    <Frame
      {...frame}
      aboveTabs
      header={<Header title={title} left={mark} right={buttons} sideWidth={2 * TOUCH_TARGET} />}
    />
  );
}

const styles = StyleSheet.create({ mark: { paddingLeft: space.md } });
