import { useState } from 'react';

import { MemberPicker } from '@/components/people/MemberPicker';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/Toast';
import { useMe } from '@/lib/hooks/useMe';
import { useLadderEntries } from '@/lib/hooks/useRanking';
import { useText } from '@/lib/i18n';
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
import type { Side } from '@/types/matches';
import type { Person } from '@/types/people';

import { EmptySeat, SeatTile } from './SeatTile';
import { WinChance } from './WinChance';

/** The court as two columns, with side A on the left. */
const SEAT_ROWS = {
  singles: [['first', 'opponent']],
  doubles: [
    ['first', 'opponent'],
    ['partner', 'secondOpponent'],
  ],
} as const;

const sideOfSeat = (seat?: OpenSeat) => (seat === 'first' || seat === 'partner' ? 'A' : 'B');

interface Props {
  draft: MatchDraft;
  sideNames: Record<Side, string>;
  onChange: (seats: MatchDraft['seats']) => void;
  marksEmptySeats: boolean;
}

export function LineupFields({ draft, sideNames, onChange, marksEmptySeats }: Props) {
  const { t } = useText();
  const { user } = useMe();
  const entries = useLadderEntries();
  const [filling, setFilling] = useState<OpenSeat[]>([]);
  const { format, seats, forOthers } = draft;

  const players = seatedPlayers(draft, user);
  const known = players?.map(({ id }) => entries?.get(id));
  const rated = known?.every((entry) => entry !== undefined)
    ? known.map((entry) => ({ ...entry, userId: entry.user.id }))
    : undefined;
  const stakes = rated && stakesOf(rated);

  // Both players of a side can be picked in one go.
  const emptySeatsBeside = (seat: OpenSeat) =>
    seatsOnSide(draft, sideOfSeat(seat)).filter((other) => !seats[other]);
  const isReplacing = filling.some((seat) => seats[seat]);
  const takenIds = isReplacing ? [] : openSeats(draft).flatMap((seat) => seats[seat]?.id ?? []);
  const askFor = (seat: OpenSeat) => t(`matches.record.seats.${forOthers ? 'first' : seat}`);

  function seatAll(people: Person[]) {
    onChange(
      filling.reduce(
        (taken, seat, index) => (people[index] ? seatPlayer(taken, seat, people[index]) : taken),
        seats,
      ),
    );
  }

  function makeFair(four: NonNullable<typeof rated>) {
    const split = fairestSplit(four).map((entry) => entry.user);
    onChange(draftWith(draft, forOthers ? split : split.slice(1)).seats);
    toast(t('matches.record.alreadyFair'));
  }

  function tileFor(seat: OpenSeat) {
    const figuresOf = ({ id }: Person) => ({ rating: entries?.get(id)?.rating, stakes: stakes?.get(id) });
    if (seat === 'first' && !forOthers) return <SeatTile key={seat} person={user} {...figuresOf(user)} />;
    const person = seats[seat];
    return person ? (
      <SeatTile key={seat} person={person} {...figuresOf(person)} onPress={() => setFilling([seat])} />
    ) : (
      <EmptySeat
        key={seat}
        label={askFor(seat)}
        invalid={marksEmptySeats}
        onPress={() => setFilling(emptySeatsBeside(seat))}
      />
    );
  }

  return (
    <Column gap="sm">
      <Row equal>
        <Text variant="overline" tone="accent">
          {sideNames.A}
        </Text>
        <Text variant="overline" tone="partner">
          {sideNames.B}
        </Text>
      </Row>
      {SEAT_ROWS[format].map((row) => (
        <Row key={row[0]} equal>
          {row.map(tileFor)}
        </Row>
      ))}
      {rated && !forOthers && <WinChance chance={expectedForA(rated)} />}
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
        title={filling[0] === 'partner' ? askFor('partner') : sideNames[sideOfSeat(filling[0])]}
        max={filling.length}
        excludeIds={[user.id, ...takenIds]}
        onPick={(members) => seatAll(members.map((member) => member.user))}
        onClose={() => setFilling([])}
      />
    </Column>
  );
}
