import { router } from 'expo-router';

import { LegalSection } from '@/components/legal/LegalSection';
import { OperatorContact } from '@/components/legal/OperatorContact';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useText } from '@/lib/i18n';

const SECTIONS = ['stored', 'seen', 'alerts', 'roster', 'deletion', 'kept', 'backups', 'crashes'] as const;

export default function PrivacyScreen() {
  const { t } = useText();
  return (
    <Screen title={t('account.privacy')}>
      {SECTIONS.map((name) => (
        <LegalSection
          key={name}
          title={t(`legal.privacy.${name}.title`)}
          text={t(`legal.privacy.${name}.text`)}
        />
      ))}
      <OperatorContact />
      <Button
        variant="outline"
        label={t('account.deleteAccount')}
        onPress={() => router.push('/delete-account')}
      />
    </Screen>
  );
}
