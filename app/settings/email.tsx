import { useState } from 'react';

import { AddressForm, type AddressWish } from '@/components/settings/AddressForm';
import { AddressProof } from '@/components/settings/AddressProof';
import { AddressSharing } from '@/components/settings/AddressSharing';
import { Screen } from '@/components/ui/Screen';
import { useMe } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';

export default function EmailScreen() {
  const { t } = useText();
  const { emailProven } = useMe().user;
  const [wish, setWish] = useState<AddressWish | null>(null);
  return (
    <Screen title={t(emailProven ? 'profile.email.address' : 'profile.email.title')} backTo="/settings">
      {wish ? (
        <AddressProof wish={wish} onOtherAddress={() => setWish(null)} />
      ) : (
        <>
          <AddressForm onSent={setWish} />
          <AddressSharing />
        </>
      )}
    </Screen>
  );
}
