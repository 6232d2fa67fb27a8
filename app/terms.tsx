import { router } from 'expo-router';

import { LegalSection } from '@/components/legal/LegalSection';
import { OperatorContact } from '@/components/legal/OperatorContact';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useText } from '@/lib/i18n';

const SECTIONS = ['account', 'conduct', 'service'] as const;

export default function TermsScreen() {
  const { t } = useText();
  return (
    <Screen title={t('account.terms')}>
      {SECTIONS.map((name) => (
        <LegalSection
          key={name}
          title={t(`legal.terms.${name}.title`)}
          text={t(`legal.terms.${name}.text`)}
        />
      ))}
      <OperatorContact />
      <Button variant="outline" label={t('account.privacy')} onPress={() => router.push('/privacy')} />
    </Screen>
  );
}
