import { router } from 'expo-router';

import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Strip } from '@/components/ui/Strip';
import { useText } from '@/lib/i18n';
import { ACTIVE_DAYS } from '@/lib/rules/ladder';
import { type Division, divisionSchema } from '@/types/people';

export interface LadderFilter {
  division?: Division;
  active?: boolean;
  connections?: boolean;
}

interface Props {
  filter: LadderFilter;
  onChange: (filter: LadderFilter) => void;
  divisionOnly: boolean;
}

export function LadderFilters({ filter, onChange, divisionOnly }: Props) {
  const { t } = useText();
  return (
    <Strip role="group" aria-label={t('matches.ladder.filter')}>
      {divisionSchema.options.map((division) => (
        <Chip
          key={division}
          label={t(`matches.ladder.divisions.${division}`)}
          selected={filter.division === division}
          onPress={() =>
            onChange({ ...filter, division: filter.division === division ? undefined : division })
          }
        />
      ))}
      {!divisionOnly &&
        (['active', 'connections'] as const).map((name) => (
          <Chip
            key={name}
            label={t(`matches.ladder.${name}`, { days: ACTIVE_DAYS })}
            selected={Boolean(filter[name])}
            onPress={() => onChange({ ...filter, [name]: !filter[name] })}
          />
        ))}
    </Strip>
  );
}

/** Why the filters and the search left nobody. */
export function EmptyLadder({ isAlone, isSearching }: { isAlone: boolean; isSearching: boolean }) {
  const { t } = useText();
  if (isAlone) {
    return (
      <EmptyState
        icon="people-outline"
        title={t('matches.ladder.noConnectionsTitle')}
        message={t('matches.ladder.noConnectionsMessage')}
        action={{ label: t('matches.ladder.findMembers'), onPress: () => router.push('/connections') }}
      />
    );
  }
  return isSearching ? (
    <EmptyState icon="search" title={t('common.noResults')} message={t('matches.ladder.noResultsMessage')} />
  ) : (
    <EmptyState
      icon="podium-outline"
      title={t('matches.ladder.nobodyTitle')}
      message={t('matches.ladder.nobodyMessage')}
    />
  );
}
