import { FactRow } from '@/components/ui/FactRow';
import { useText } from '@/lib/i18n';
import type { Member } from '@/types/members';

export function SharedAddress({ member: { email, emailUnproven } }: { member: Member }) {
  const { t } = useText();
  if (!email) return null;
  return (
    <FactRow icon="mail-outline" text={emailUnproven ? t('admin.members.unproven', { email }) : email} />
  );
}
