import { openMember } from '@/components/people/openMember';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { PersonRow } from '@/components/ui/PersonRow';
import { useText } from '@/lib/i18n';
import type { AgreedMatch } from '@/types/agreedMatches';

export function PlayersCard({ match: { players, booking, placesLeft } }: { match: AgreedMatch }) {
  const { t } = useText();
  const guests = booking?.guestCount ?? 0;
  const count = players.length + guests;
  if (count === 0) return null;
  return (
    <Card title={t('social.match.playersIn', { count, total: count + placesLeft })}>
      {players.map((person, place) => (
        <PersonRow
          key={person.id}
          plain
          person={person}
          detail={
            place === 0 ? t(booking ? 'social.match.bookedCourt' : 'social.match.organiser') : undefined
          }
          onPress={() => openMember(person.id)}
        />
      ))}
      {guests > 0 && <FactRow icon="person-outline" text={t('social.match.guests', { count: guests })} />}
    </Card>
  );
}
