import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

import { DiscardDialog } from './DiscardDialog';
import { forgetSave, wasJustSaved } from './navigation';

/** While mounted, asks before its screen is left by any means: the header, a swipe or Android's back button. */
export function UnsavedGuard() {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  useEffect(forgetSave, []);
  usePreventRemove(true, ({ data }) =>
    wasJustSaved() ? navigation.dispatch(data.action) : setHeld(data.action),
  );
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
