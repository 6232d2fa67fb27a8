import { openMember } from '@/components/people/openMember';
import { PersonStrip } from '@/components/people/PersonStrip';
import { Card } from '@/components/ui/Card';
import { useText } from '@/lib/i18n';
import type { Person } from '@/types/people';

export function MutualConnections({ people }: { people: Person[] }) {
  const { t } = useText();
  if (people.length === 0) return null;
  return (
    <Card title={t('social.suggestions.mutualConnections', { count: people.length })}>
      <PersonStrip people={people} onPress={({ id }) => openMember(id)} />
    </Card>
  );
}
