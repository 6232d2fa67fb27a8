import type { Href } from 'expo-router';
import type { ReactNode } from 'react';

import { useText } from '@/lib/i18n';
import { TOUCH_TARGET } from '@/lib/theme';

import { Frame, type FrameProps } from './Frame';
import { Header } from './Header';
import { IconButton } from './IconButton';
import { goBack } from './navigation';
import { UnsavedGuard } from './UnsavedGuard';
import { useBackFallback } from './useBackFallback';

interface Props extends FrameProps {
  title: string;
  /** The title is a name or a headline that someone typed. */
  typedTitle?: boolean;
  actions?: ReactNode;
  /** Where back leads when there is no screen underneath; null for a screen with no way back. */
  backTo?: Href | null;
  /** Asks before leaving. After a save, leave with `leaveSaved`. */
  unsaved?: boolean;
}

export function Screen({ title, typedTitle, actions, backTo, unsaved, ...frame }: Props) {
  const { t } = useText();
  useBackFallback(backTo);
  const back = backTo !== null && (
    <IconButton icon="arrow-back" label={t('common.back')} onPress={() => goBack(backTo)} />
  );
  return (
    <>
      <Frame
        {...frame}
        header={
          <Header
            title={title}
            typedTitle={typedTitle}
            left={back}
            right={actions}
            sideWidth={TOUCH_TARGET}
          />
        }
      />
      {unsaved && <UnsavedGuard />}
    </>
  );
}
