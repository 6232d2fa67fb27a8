import { useState } from 'react';

import { AskForCode } from '@/components/account/AskForCode';
import { RedeemCode } from '@/components/account/RedeemCode';
import { Screen } from '@/components/ui/Screen';
import { useText } from '@/lib/i18n';

export default function CodeScreen() {
  const { t } = useText();
  const [sentTo, setSentTo] = useState<string | null>(null);
  return (
    <Screen title={t('account.code.title')} backTo="/sign-in">
      {sentTo ? (
        <RedeemCode email={sentTo} onChangeEmail={() => setSentTo(null)} />
      ) : (
        <AskForCode onSent={setSentTo} />
      )}
    </Screen>
  );
}
