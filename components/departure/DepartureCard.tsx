import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { SelectField } from '@/components/ui/SelectField';
import { Text } from '@/components/ui/Text';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { successorIn } from '@/lib/hooks/useDeparture';
import { useText } from '@/lib/i18n';
import type { ClubDeparture } from '@/types/departure';

const GROUPS = {
  cancelled: { icon: 'close-circle-outline', tone: 'danger' },
  erased: { icon: 'trash-outline', tone: 'danger' },
  kept: { icon: 'archive-outline', tone: 'success' },
} as const;

const LONGEST_PLAIN_LIST = 8;
const BOOKINGS_NAMED = 5;

function Consequences({ group, lines }: { group: keyof typeof GROUPS; lines: string[] }) {
  const { t } = useText();
  if (lines.length === 0) return null;
  return (
    <Column gap="xs">
      <Text variant="overline" tone={GROUPS[group].tone}>
        {t(`deletion.groups.${group}`)}
      </Text>
      {lines.map((line) => (
        <FactRow key={line} icon={GROUPS[group].icon} text={line} />
      ))}
    </Column>
  );
}

interface Props {
  departure: ClubDeparture;
  removesPosts?: boolean;
  pickedId?: string;
  onPick: (successorId: string) => void;
}

/** What going would cancel, erase and keep in one club, and who takes it over. */
export function DepartureCard({ departure, removesPosts, pickedId, onPick }: Props) {
  const { t, nameOf } = useText();
  const { span, dateTime } = useClubTime(departure.timeZone);
  const { clubName, outcome, bookings, successors } = departure;
  const successor = successorIn(departure, pickedId);

  const holders = new Map<string, number>();
  for (const person of successors) holders.set(nameOf(person), (holders.get(nameOf(person)) ?? 0) + 1);
  const describe = ({ level, rating, joinedAt, ...person }: (typeof successors)[number]) =>
    holders.get(nameOf(person)) === 1
      ? nameOf(person)
      : t('deletion.candidate', {
          name: nameOf(person),
          level: t(`common.levels.${level}`),
          rating,
          day: joinedAt && dateTime(joinedAt),
        });

  const counted = (
    kind: 'joinedSessions' | 'registrations' | 'teams' | 'connections' | 'matches' | 'posts',
  ) => (departure[kind] > 0 ? [t(`deletion.counts.${kind}`, { count: departure[kind] })] : []);
  const unnamed = bookings.length - BOOKINGS_NAMED;
  const cancelled = [
    ...bookings.slice(0, BOOKINGS_NAMED).map(({ court, start, end }) => `${court} · ${span(start, end)}`),
    ...(unnamed > 0 ? [t('deletion.counts.moreBookings', { count: unnamed })] : []),
    ...counted('joinedSessions'),
    ...counted('registrations'),
  ];
  const closes = outcome === 'closes';
  const history = [...counted('matches'), ...(removesPosts ? [] : counted('posts'))];
  const erased = [
    t('deletion.listing'),
    ...counted('teams'),
    ...counted('connections'),
    ...(removesPosts ? counted('posts') : []),
    ...(closes ? history : []),
  ];

  return (
    <Card title={clubName} typedTitle>
      <Column gap="md">
        {closes && <Notice tone="danger" message={t('deletion.closes')} />}
        <Consequences group="cancelled" lines={cancelled} />
        <Consequences group="erased" lines={erased} />
        <Consequences group="kept" lines={closes ? [] : history} />
        {successor && (
          <SelectField
            label={t('deletion.successor')}
            hint={t('deletion.successorHint')}
            options={successors.map((person) => ({ value: person.id, label: describe(person) }))}
            value={successor.id}
            onChange={onPick}
            searchable={successors.length > LONGEST_PLAIN_LIST}
          />
        )}
      </Column>
    </Card>
  );
}
