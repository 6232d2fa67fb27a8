import { Button } from '@/components/ui/Button';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { Column, Row } from '@/components/ui/Layout';
import { PersonRow } from '@/components/ui/PersonRow';
import { quickAction } from '@/components/ui/quickAction';
import { Stepper } from '@/components/ui/Stepper';
import { Text, useRoomForText } from '@/components/ui/Text';
import { toast } from '@/components/ui/Toast';
import { useMe } from '@/lib/hooks/useMe';
import { useOnline } from '@/lib/hooks/useOnline';
import { useRotationWrite } from '@/lib/hooks/useRotations';
import { useText } from '@/lib/i18n';
import { seatsOf } from '@/lib/rules/matchResult';
import { mostCourtsFor } from '@/lib/rules/rotation/lineUp';
import type { InputOf } from '@/types/endpoint';
import type { rotationEndpoints } from '@/types/endpoints/rotations';
import type { Rotation, RotationPlayer } from '@/types/rotations';

import { AddPlayers } from './AddPlayers';
import { useBoard } from './useBoard';

/** With less, a player's buttons go under the name. */
const ROOM_FOR_BUTTONS = 360;

type Wish = Omit<InputOf<typeof rotationEndpoints.change>, 'rotationId'>;

/** Who comes, goes and sits a game out. Each change draws the coming games again. */
export function RotationPlayers({ rotation }: { rotation: Rotation }) {
  const { t, nameOf } = useText();
  const userId = useMe().user.id;
  const isOnline = useOnline();
  const change = useRotationWrite('change');
  const { players, rounds, gamesOf, mayChange, unsent } = useBoard(rotation);
  const buttonsPlace = useRoomForText() < ROOM_FOR_BUTTONS ? 'actions' : 'trailing';
  const rotationId = rotation.id;
  const here = players.filter(({ presence }) => presence === 'in');
  const onCourt = gamesOf(rounds[0] ?? 0).flatMap((game) => (game.sets ? [] : seatsOf(game)));
  // A new draw could drop a game whose score is still on this phone.
  const disabled = !isOnline || change.isPending || unsent.length > 0;
  const ask = (wish: Wish, done: string) =>
    quickAction(change.mutateAsync({ rotationId, ...wish }), () => toast(done));

  function actionFor(player: RotationPlayer, action: 'skipping' | 'leaving' | 'arriving') {
    const name = nameOf(player);
    const label = t(
      action === 'leaving' && player.id === userId
        ? 'matches.rotation.stepOut'
        : `matches.rotation.${action}.label`,
    );
    const button = {
      label,
      accessibilityLabel: `${label}: ${name}`,
      variant: 'plain',
      compact: true,
      disabled,
    } as const;
    const wish = { [action]: [player.id] };
    const done = t(`matches.rotation.${action}.done`, { name });
    return action === 'leaving' && onCourt.includes(player.id) ? (
      <ConfirmButton
        {...button}
        title={t('matches.rotation.leavingCourtTitle', { name })}
        message={t('matches.rotation.leavingCourtMessage')}
        onConfirm={() => change.mutateAsync({ rotationId, ...wish }).then(() => toast(done))}
      />
    ) : (
      <Button {...button} onPress={() => ask(wish, done)} />
    );
  }

  function actionsFor(player: RotationPlayer) {
    if (player.presence !== 'in')
      return (player.presence === 'left' || player.id === userId) && actionFor(player, 'arriving');
    return (
      <Row gap="xs">
        {onCourt.includes(player.id) && here.length > onCourt.length && actionFor(player, 'skipping')}
        {actionFor(player, 'leaving')}
      </Row>
    );
  }

  function stateOf({ id, presence, isGuest }: RotationPlayer) {
    const playing =
      rounds.length > 0 && t(onCourt.includes(id) ? 'matches.rotation.playing' : 'matches.rotation.resting');
    return [isGuest && t('matches.rotation.guest'), presence === 'in' ? playing : t('matches.rotation.left')]
      .filter(Boolean)
      .join(' · ');
  }

  return (
    <>
      {mayChange && (
        <>
          <Text variant="small" tone="secondary">
            {t(unsent.length > 0 ? 'matches.rotation.sendFirst' : 'matches.rotation.changesHint')}
          </Text>
          <AddPlayers
            memberIds={here.flatMap(({ id, isGuest }) => (isGuest ? [] : id))}
            guests={here.flatMap(({ displayName, isGuest }) => (isGuest ? displayName : []))}
            disabled={disabled}
            onMembers={(people) =>
              ask(
                { arriving: people.map(({ id }) => id) },
                t('matches.rotation.arriving.done', { name: people.map(nameOf).join(', ') }),
              )
            }
            onGuest={(name) => change.mutateAsync({ rotationId, arrivingGuests: [name] })}
          />
        </>
      )}
      <Column gap="sm">
        {players.map((player) => (
          <PersonRow
            key={player.id}
            person={player}
            detail={stateOf(player)}
            {...{ [buttonsPlace]: mayChange && actionsFor(player) }}
          />
        ))}
      </Column>
      {mayChange && !disabled && Math.max(rotation.courts, mostCourtsFor(here.length)) > 1 && (
        <Stepper
          label={t('matches.rotation.courts')}
          value={rotation.courts}
          min={1}
          max={mostCourtsFor(here.length)}
          onChange={(courts) => ask({ courts }, t('matches.rotation.redrawn'))}
        />
      )}
    </>
  );
}
