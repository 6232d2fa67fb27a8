import { Chip } from '@/components/ui/Chip';
import { Strip } from '@/components/ui/Strip';
import type { DirectoryFilters } from '@/lib/hooks/useDirectory';
import { useText } from '@/lib/i18n';
import { LEVELS } from '@/types/constants';

interface Props {
  filters: DirectoryFilters;
  onChange: (filters: DirectoryFilters) => void;
}

export function MemberFilters({ filters, onChange }: Props) {
  const { t } = useText();
  const chip = <Name extends keyof DirectoryFilters>(
    name: Name,
    value: DirectoryFilters[Name],
    label: string,
  ) => (
    <Chip
      key={label}
      label={label}
      selected={filters[name] === value}
      onPress={() => onChange({ ...filters, [name]: filters[name] === value ? undefined : value })}
    />
  );
  return (
    <Strip>
      {chip('role', 'admin', t('admin.members.filters.admins'))}
      {chip('lastPlay', 'recent', t('admin.members.filters.recent'))}
      {chip('lastPlay', 'lapsed', t('admin.members.filters.lapsed'))}
      {LEVELS.map((level) => chip('level', level, t(`common.levels.${level}`)))}
    </Strip>
  );
}
