import { useIsFocused, useNavigation, usePathname } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

import { askBeforeUnload, catchBack, restoreAddress } from '@/lib/device/browserPage';

import { DiscardDialog } from './DiscardDialog';
import { countAsUnsaved, forgetSave, goBack, wasJustSaved } from './navigation';

/** While mounted, asks before its screen is left by any means: the header, a swipe, a back button or a reload. */
export function UnsavedGuard() {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  const pathname = usePathname();
  const isFocused = useIsFocused();
  useEffect(forgetSave, []);
  useEffect(countAsUnsaved, []);
  useEffect(askBeforeUnload, []);
  useEffect(() => (isFocused ? catchBack(pathname, goBack) : undefined), [isFocused, pathname]);
  usePreventRemove(true, ({ data }) => {
    if (wasJustSaved()) return navigation.dispatch(data.action);
    setHeld(data.action);
    restoreAddress(pathname);
  });
  return (
    <DiscardDialog
      visible={held !== null}
      onDiscard={() => {
        setHeld(null);
        if (held) navigation.dispatch(held);
      }}
      onKeep={() => setHeld(null)}
    />
  );
}
