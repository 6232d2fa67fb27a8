import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Frame, type FrameProps } from '@/components/ui/Frame';
import { Header } from '@/components/ui/Header';
import { Wordmark } from '@/components/ui/Wordmark';
import { space, TOUCH_TARGET } from '@/lib/theme';
import { InboxBell } from './InboxBell';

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
