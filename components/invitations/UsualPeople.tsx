import { Chip } from '@/components/ui/Chip';
import { Strip } from '@/components/ui/Strip';
import { useUsualPeople } from '@/lib/hooks/useSchedule';
import { useText } from '@/lib/i18n';
import type { Person } from '@/types/people';

interface Props {
  excludeIds: string[];
  onPick: (people: Person[]) => void;
}

/** The member's teams and the groups that they lately played with, each added with one tap. */
export function UsualPeople({ excludeIds, onPick }: Props) {
  const { t, nameOf } = useText();
  const groups = (useUsualPeople().data?.items ?? []).flatMap(({ teamName, people }) => {
    const missing = people.filter(({ id }) => !excludeIds.includes(id));
    return missing.length > 0 ? { teamName, missing, label: teamName ?? people.map(nameOf).join(', ') } : [];
  });
  if (groups.length === 0) return null;
  return (
    <Strip>
      {groups.map(({ teamName, missing, label }) => (
        <Chip
          key={label + missing.map(({ id }) => id)}
          typed
          icon={teamName ? 'shirt-outline' : 'refresh'}
          label={label}
          accessibilityLabel={t('social.invite.addInvitee', { name: label })}
          onPress={() => onPick(missing)}
        />
      ))}
    </Strip>
  );
}
