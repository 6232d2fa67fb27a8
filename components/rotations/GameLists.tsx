import { useState } from 'react';

import { GameLine } from '@/components/matches/GameLine';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { SectionHead } from '@/components/ui/SectionHead';
import { useText } from '@/lib/i18n';

import { courtLetter } from './courtLetter';
import type { Board, BoardGame } from './useBoard';

const GAMES_AT_A_TIME = 12;

interface Props {
  board: Board;
  opener: (game: BoardGame) => (() => void) | undefined;
}

interface ListProps extends Props {
  title: string;
  games: BoardGame[];
  shownAtFirst: number;
  noteOn: (game: BoardGame) => string | undefined;
}

function GameList({ board, opener, title, games, shownAtFirst, noteOn }: ListProps) {
  const { t } = useText();
  const [more, setMore] = useState(0);
  if (games.length === 0) return null;
  const hidden = games.length - shownAtFirst - more;
  return (
    <Column gap="sm">
      <SectionHead title={title} />
      {games.slice(0, shownAtFirst + more).map((game) => (
        <GameLine
          key={game.id}
          names={board.namesIn(game)}
          sets={game.sets}
          note={noteOn(game)}
          isVoid={game.matchStatus === 'void' && !game.isUnsent}
          onPress={opener(game)}
        />
      ))}
      {hidden > 0 && (
        <Button
          label={t('matches.rotation.moreGames', { count: hidden })}
          variant="plain"
          compact
          onPress={() => setMore(more + GAMES_AT_A_TIME)}
        />
      )}
    </Column>
  );
}

/** The next round, and on request the rest of the plan. */
export function ComingGames(props: Props) {
  const { t } = useText();
  const { rounds, games, rotation } = props.board;
  const coming = games.filter((game) => !game.sets && game.round !== rounds[0]);
  return (
    <GameList
      {...props}
      title={t('matches.rotation.next')}
      games={coming}
      shownAtFirst={coming.filter((game) => game.round === rounds[1]).length}
      noteOn={({ court }) =>
        rotation.courts > 1 ? t('matches.rotation.court', { court: courtLetter(court) }) : undefined
      }
    />
  );
}

/** The latest first. */
export function PlayedGames(props: Props) {
  const { t } = useText();
  function noteOn({ isUnsent, matchStatus }: BoardGame) {
    if (isUnsent) return t('matches.rotation.notSent');
    return matchStatus ? t(`matches.statuses.${matchStatus}`) : undefined;
  }
  return (
    <GameList
      {...props}
      title={t('matches.rotation.played')}
      games={props.board.games.filter((game) => game.sets).reverse()}
      shownAtFirst={GAMES_AT_A_TIME / 2}
      noteOn={noteOn}
    />
  );
}
