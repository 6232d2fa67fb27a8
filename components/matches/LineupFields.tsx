import { useMemo, useState } from 'react';

import { MemberPicker } from '@/components/people/MemberPicker';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/Toast';
import { useMe } from '@/lib/hooks/useMe';
import { useLadder } from '@/lib/hooks/useRanking';
import { useText } from '@/lib/i18n';
import { everyoneOn } from '@/lib/rules/ladder';
import {
  draftWith,
  type MatchDraft,
  type OpenSeat,
  openSeats,
  seatedPlayers,
  seatPlayer,
  seatsOnSide,
  withNextPartner,
} from '@/lib/rules/matchDraft';
import { expectedForA, fairestSplit, stakesOf } from '@/lib/rules/rating';
import type { Person } from '@/types/people';

import { EmptySeat, SeatTile } from './SeatTile';
import { WinChance } from './WinChance';

/** The court as two columns, with the recorder's side on the left. */
const SEAT_ROWS = {
  singles: [['recorder', 'opponent']],
  doubles: [
    ['recorder', 'opponent'],
    ['partner', 'secondOpponent'],
  ],
} as const;

interface Props {
  draft: MatchDraft;
  onChange: (seats: MatchDraft['seats']) => void;
  marksEmptySeats: boolean;
}

export function LineupFields({ draft, onChange, marksEmptySeats }: Props) {
  const { t } = useText();
  const { user } = useMe();
  const ladder = useLadder().data;
  const standings = useMemo(
    () =>
      new Map(
        (ladder ? everyoneOn(ladder) : []).map((entry) => [
          entry.user.id,
          { ...entry, userId: entry.user.id },
        ]),
      ),
    [ladder],
  );
  const [filling, setFilling] = useState<OpenSeat[]>([]);
  const { format, seats } = draft;

  const players = seatedPlayers(draft, user);
  const known = players?.map(({ id }) => standings.get(id));
  const rated = known?.every((standing) => standing !== undefined) ? known : undefined;
  const stakes = rated && stakesOf(rated);

  // Both opponents can be picked in one go.
  const emptySeatsBeside = (seat: OpenSeat) =>
    seatsOnSide(format, seat === 'partner' ? 'A' : 'B').filter((other) => !seats[other]);
  const isReplacing = filling.some((seat) => seats[seat]);
  const takenIds = isReplacing ? [] : openSeats(format).flatMap((seat) => seats[seat]?.id ?? []);

  function seatAll(people: Person[]) {
    onChange(
      filling.reduce(
        (taken, seat, index) => (people[index] ? seatPlayer(taken, seat, people[index]) : taken),
        seats,
      ),
    );
  }

  function makeFair(four: NonNullable<typeof rated>) {
    const [, ...others] = fairestSplit(four).map((standing) => standing.user);
    onChange(draftWith('doubles', others).seats);
    toast(t('matches.record.alreadyFair'));
  }

  function tileFor(seat: OpenSeat | 'recorder') {
    const figuresOf = ({ id }: Person) => ({ rating: standings.get(id)?.rating, stakes: stakes?.get(id) });
    if (seat === 'recorder') return <SeatTile key={seat} person={user} {...figuresOf(user)} />;
    const person = seats[seat];
    return person ? (
      <SeatTile key={seat} person={person} {...figuresOf(person)} onPress={() => setFilling([seat])} />
    ) : (
      <EmptySeat
        key={seat}
        label={t(`matches.record.seats.${seat}`)}
        invalid={marksEmptySeats}
        onPress={() => setFilling(emptySeatsBeside(seat))}
      />
    );
  }

  return (
    <Column gap="sm">
      <Row equal>
        <Text variant="overline" tone="accent">
          {t('matches.record.sides.A')}
        </Text>
        <Text variant="overline" tone="partner">
          {t('matches.record.sides.B')}
        </Text>
      </Row>
      {SEAT_ROWS[format].map((row) => (
        <Row key={row[0]} equal>
          {row.map(tileFor)}
        </Row>
      ))}
      {rated && <WinChance chance={expectedForA(rated)} />}
      {players && format === 'doubles' && (
        <Row wrap>
          <Chip
            label={t('matches.record.switchPartner')}
            icon="swap-horizontal"
            onPress={() => onChange(withNextPartner(seats))}
          />
          {rated && (
            <Chip
              label={t('matches.record.fairTeams')}
              icon="git-compare-outline"
              onPress={() => makeFair(rated)}
            />
          )}
        </Row>
      )}
      <MemberPicker
        visible={filling.length > 0}
        title={t(filling[0] === 'partner' ? 'matches.record.seats.partner' : 'matches.record.sides.B')}
        max={filling.length}
        excludeIds={[user.id, ...takenIds]}
        onPick={(members) => seatAll(members.map((member) => member.user))}
        onClose={() => setFilling([])}
      />
    </Column>
  );
}
