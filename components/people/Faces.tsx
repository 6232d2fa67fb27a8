import { Avatar } from '@/components/ui/Avatar';
import { Fill, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';
import type { Person } from '@/types/people';

import { shortNamesOf } from './shortNames';

const FACES_SHOWN = 4;

/** Who plays, on one line of a card: a few faces, then the names. */
export function Faces({ people }: { people: Person[] }) {
  const { t, nameOf } = useText();
  const myId = useMe().user.id;
  const shortName = shortNamesOf(people, nameOf);
  return (
    <Row>
      <Row gap="xs">
        {people.slice(0, FACES_SHOWN).map((person) => (
          <Avatar key={person.id} person={person} size={26} />
        ))}
      </Row>
      <Fill>
        <Text variant="small" tone="secondary" numberOfLines={2}>
          {people.map((person) => (person.id === myId ? t('common.you') : shortName(person.id))).join(', ')}
        </Text>
      </Fill>
    </Row>
  );
}
