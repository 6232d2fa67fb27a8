import { router } from 'expo-router';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { leaveSaved, openTab } from '@/components/ui/navigation';
import { Notice } from '@/components/ui/Notice';
import { SaveFooter } from '@/components/ui/SaveFooter';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { TextField } from '@/components/ui/TextField';
import { toast } from '@/components/ui/Toast';
import { haptics } from '@/lib/device/haptics';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useForm } from '@/lib/hooks/useForm';
import { useSendInvitations, useTakenIds } from '@/lib/hooks/useInvitations';
import { useMe } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';
import { instantAt, shiftDay } from '@/lib/rules/clubTime';
import { isStanding, MATCH_PLACES, mayInviteTo } from '@/lib/rules/invitations';
import { placesLeft } from '@/lib/rules/openSessions';
import type { AgreedMatch } from '@/types/agreedMatches';
import type { Booking } from '@/types/bookings';
import { invitationEndpoints } from '@/types/endpoints/invitations';
import { type Invitation, NOTE_MAX } from '@/types/invitations';
import { type MatchFormat, matchFormatSchema } from '@/types/matches';

import { type Game, GameField } from './GameField';
import { InviteesField } from './InviteesField';
import { screenOfGame } from './openGame';

const KINDS = ['match', 'session'] as const;
const USUAL_TIME = '18:00';
/** A weekly series would fill the form. A later booking invites from its own screen. */
const BOOKINGS_OFFERED = 4;

interface Props {
  kind: Invitation['kind'];
  userIds: string[];
  bookingId?: string;
  /** A match that more members are invited to, whose time and format are settled. */
  match?: AgreedMatch;
  format?: MatchFormat;
  /** The member's bookings, owned and joined, that have not started. */
  bookings: Booking[];
}

type Values = Game &
  Pick<Props, 'kind' | 'userIds'> & { agreedMatchId?: string; format: MatchFormat; note: string };

export function InviteForm({ bookings, match, ...start }: Props) {
  const { t } = useText();
  const { today, timeZone } = useClubTime();
  const myId = useMe().user.id;
  const send = useSendInvitations();
  const firstProposal = instantAt(shiftDay(today, 1), USUAL_TIME, timeZone);

  const choicesFor = (kind: Invitation['kind']) =>
    bookings
      .filter(
        (booking) =>
          mayInviteTo(booking, myId, kind) &&
          (kind === 'match' || booking.isOpenSession || booking.id === start.bookingId),
      )
      .filter(({ id }, place) => place < BOOKINGS_OFFERED || id === start.bookingId);

  function firstGame(kind: Invitation['kind']): Game {
    const choices = choicesFor(kind);
    const asked = choices.find(({ id }) => id === start.bookingId);
    if (kind === 'match' && !asked) return { proposedTimes: [firstProposal] };
    return { bookingId: (asked ?? choices.find((booking) => placesLeft(booking) > 0) ?? choices[0])?.id };
  }

  // A booking that was made a moment ago may not be in the list yet.
  const openingGame = start.bookingId ? { bookingId: start.bookingId } : firstGame(start.kind);
  const initial: Values = {
    kind: start.kind,
    userIds: start.userIds,
    format: start.format ?? 'doubles',
    note: '',
    ...(match ? { agreedMatchId: match.id, format: match.format } : openingGame),
  };
  const form = useForm(invitationEndpoints.sendSeveral.input, initial);
  const { kind, userIds, format, bookingId, proposedTimes } = form.values;
  const choices = choicesFor(kind);
  const booking = choices.find(({ id }) => id === bookingId);
  const takenIds = useTakenIds(booking, proposedTimes);
  const inMatch = match
    ? [...match.players, ...match.invitations.filter(isStanding).map(({ to }) => to)]
    : [];
  const isFull = (match?.placesLeft ?? (booking && placesLeft(booking))) === 0;
  const needsSession = kind === 'session' && choices.length === 0;

  function setGame(game: Game) {
    form.set('bookingId', game.bookingId);
    form.set('proposedTimes', game.proposedTimes);
  }

  // The grid hands these members back with the new booking, so the form first checks that there are some.
  const bookFirst = () =>
    form.submit(() =>
      leaveSaved(() => openTab({ pathname: '/courts', params: { inviteUserId: userIds.join() } })),
    );

  const submit = () =>
    form.submit(async (input) => {
      const { items } = await send.mutateAsync(input);
      haptics.success();
      toast(t('social.invite.sent', { count: items.length }));
      const cameFromGame = (match ?? start.bookingId) && start.userIds.length === 0 && router.canGoBack();
      leaveSaved(() => (cameFromGame || !items[0] ? router.back() : router.replace(screenOfGame(items[0]))));
    });

  return (
    <Screen
      title={t('social.invite.title')}
      unsaved={form.isDirty}
      footer={
        !needsSession && (
          <SaveFooter
            label={t('social.invite.send', { count: Math.max(1, userIds.length) })}
            form={form}
            long
            onPress={submit}
          />
        )
      }
    >
      {!match && (
        <Segments
          label={t('social.invite.kind')}
          value={kind}
          options={KINDS.map((value) => ({ value, label: t(`social.invite.${value}`) }))}
          onChange={(next) => {
            form.set('kind', next);
            setGame(firstGame(next));
          }}
        />
      )}
      {isFull && <Notice icon="people" message={t('social.invite.fullHint')} />}
      <InviteesField {...form.field('userIds')} takenIds={[...takenIds, ...inMatch.map(({ id }) => id)]} />
      {needsSession ? (
        <EmptyState
          icon="calendar-outline"
          title={t('social.invite.noSessionTitle')}
          message={t('social.invite.noSessionMessage')}
          action={{ label: t('social.invite.bookSession'), onPress: bookFirst }}
        />
      ) : (
        <>
          {kind === 'match' && !match && (
            <ChipGroup
              {...form.field('format')}
              label={t('social.invite.format')}
              options={matchFormatSchema.options.map((value) => ({
                value,
                label: t(`social.invite.${value}`),
              }))}
              hint={
                userIds.length > MATCH_PLACES[format]
                  ? t('social.invite.firstToAccept', { count: MATCH_PLACES[format] })
                  : undefined
              }
            />
          )}
          {!match && (
            <GameField
              bookings={choices}
              value={{ bookingId, proposedTimes }}
              onChange={setGame}
              firstProposal={kind === 'match' ? firstProposal : undefined}
              problem={form.problems.proposedTimes ?? form.problems.bookingId}
            />
          )}
          <TextField
            {...form.field('note')}
            label={t('social.invite.note')}
            placeholder={t('social.invite.notePlaceholder')}
            maxLength={NOTE_MAX}
          />
        </>
      )}
    </Screen>
  );
}
