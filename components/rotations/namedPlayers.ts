import type { Translator } from '@/lib/i18n';
import type { RotationPlayer } from '@/types/rotations';

/** A guest whose name is hidden or erased goes by a number. */
export const namedPlayers = (players: readonly RotationPlayer[], { t }: Translator) =>
  players.map((player) => ({
    ...player,
    displayName:
      player.displayName ||
      t('matches.rotation.guestNumber', {
        number: players.filter(({ isGuest }) => isGuest).indexOf(player) + 1,
      }),
  }));
