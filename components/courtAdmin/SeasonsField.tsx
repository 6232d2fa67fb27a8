import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Column } from '@/components/ui/Layout';
import { MenuRow } from '@/components/ui/MenuRow';
import { useText } from '@/lib/i18n';
import { type Period, PERIODS_MAX } from '@/types/courts';

import type { FieldOf } from './fieldOf';
import { CLUB_HOURS, keepsClubHours, useSeasonName } from './seasons';
import { SeasonSheet } from './SeasonSheet';

const SUMMER: Period = { from: '04-01', to: '10-31', openingHours: CLUB_HOURS };

export function SeasonsField({ value: seasons, onChange, problem }: FieldOf<Period[]>) {
  const { t } = useText();
  const seasonName = useSeasonName();
  /** The place of the season that is being edited; one past the last for a new one. */
  const [editing, setEditing] = useState<number | null>(null);

  function replace(place: number, ...replacement: Period[]) {
    onChange([...seasons.slice(0, place), ...replacement, ...seasons.slice(place + 1)]);
    setEditing(null);
  }

  return (
    <Field
      label={t('courtAdmin.seasons.title')}
      hint={t(seasons.length > 0 ? 'courtAdmin.seasons.onlyThese' : 'courtAdmin.seasons.allYear')}
      problem={problem}
    >
      <Column gap="sm">
        {seasons.map((season, place) => (
          <MenuRow
            key={place}
            icon="calendar-outline"
            label={seasonName(season)}
            detail={t(
              keepsClubHours(season) ? 'courtAdmin.seasons.clubHours' : 'courtAdmin.seasons.ownHours',
            )}
            onPress={() => setEditing(place)}
          />
        ))}
        {seasons.length < PERIODS_MAX && (
          <Button
            compact
            variant="outline"
            icon="add"
            label={t('courtAdmin.seasons.add')}
            onPress={() => setEditing(seasons.length)}
          />
        )}
      </Column>
      {editing !== null && (
        <SeasonSheet
          season={seasons[editing] ?? SUMMER}
          onDone={(season) => replace(editing, season)}
          onRemove={editing < seasons.length ? () => replace(editing) : undefined}
          onClose={() => setEditing(null)}
        />
      )}
    </Field>
  );
}
