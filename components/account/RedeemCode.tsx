import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/FormError';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { problemOf } from '@/lib/client/ApiError';
import { useOneTimeCode } from '@/lib/hooks/useAccount';
import { useForm } from '@/lib/hooks/useForm';
import { startSession } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';
import { accountEndpoints } from '@/types/endpoints/account';
import type { Level } from '@/types/people';

import { LevelField, NameField } from './AccountFields';
import { CodeField } from './CodeField';
import { LegalLinks } from './LegalLinks';
import { ResendCode } from './ResendCode';

const codeAndName = accountEndpoints.code.input.pick({ code: true, displayName: true });
const codeAlone = codeAndName.pick({ code: true });

export function RedeemCode({ email, onChangeEmail }: { email: string; onChangeEmail: () => void }) {
  const { t, language } = useText();
  const { next = '/', reset } = useLocalSearchParams<{ next?: string; reset?: string }>();
  const redeem = useOneTimeCode();
  const resend = useOneTimeCode();
  const [isNewAddress, setNewAddress] = useState(false);
  const [level, setLevel] = useState<Level>('beginner');
  const form = useForm(isNewAddress ? codeAndName : codeAlone, { code: '', displayName: '' });

  const submit = () =>
    form.submit(async (typed) => {
      try {
        const reply = await redeem.mutateAsync({ ...typed, email, language, level });
        if (!('token' in reply)) return;
        // The route guard follows `next` as soon as the sign-in has started.
        const because = reply.passwordDropped ? 'dropped' : reset && 'forgotten';
        if (because)
          router.setParams({
            next: `/settings/password?because=${because}&next=${encodeURIComponent(next)}`,
          });
        await startSession(reply);
      } catch (error) {
        if (problemOf(error).code !== 'name_needed') throw error;
        setNewAddress(true);
      }
    });

  return (
    <>
      <Text tone="secondary">{t('account.code.sentTo', { email })}</Text>
      <CodeField {...form.field('code')} onComplete={submit} />
      {isNewAddress && (
        <>
          <Notice icon="sunny" message={t('account.code.newHere')} />
          <NameField {...form.field('displayName')} autoFocus enterKeyHint="go" onSubmitEditing={submit} />
          <LevelField value={level} onChange={setLevel} />
        </>
      )}
      <FormError problem={form.problem} />
      <Button
        pill
        label={t(isNewAddress ? 'account.createAccount' : 'account.signIn')}
        loading={form.isSubmitting}
        onPress={submit}
      />
      {isNewAddress && <LegalLinks />}
      <ResendCode send={() => resend.mutateAsync({ email, language })} />
      <Button variant="plain" label={t('account.code.otherAddress')} onPress={onChangeEmail} />
    </>
  );
}
