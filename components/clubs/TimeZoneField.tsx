import { useState } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import type { FieldProps } from '@/components/ui/Field';
import { List } from '@/components/ui/List';
import { OptionRow } from '@/components/ui/OptionRow';
import { PickerField } from '@/components/ui/PickerField';
import { QueryView } from '@/components/ui/QueryView';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { useTimeZoneSearch } from '@/lib/hooks/useTimeZones';
import { useText } from '@/lib/i18n';

interface Props extends Pick<FieldProps, 'problem'> {
  value: string;
  onChange: (timeZone: string) => void;
}

const readable = (timeZone: string) => timeZone.replaceAll('_', ' ');

export function TimeZoneField({ problem, ...choice }: Props) {
  const { t } = useText();
  return (
    <PickerField
      label={t('account.newClub.timeZone')}
      hint={t('account.newClub.timeZoneHint')}
      problem={problem}
      icon="chevron-down"
      shown={readable(choice.value)}
      renderSheet={(close) => <TimeZoneSheet {...choice} onClose={close} />}
    />
  );
}

function TimeZoneSheet({ value, onChange, onClose }: Props & { onClose: () => void }) {
  const { t } = useText();
  const [search, setSearch] = useState('');
  const query = useTimeZoneSearch(search);
  return (
    <Sheet visible title={t('account.newClub.timeZone')} onClose={onClose} scroll={false}>
      <List
        items={query.data?.items ?? []}
        keyOf={({ timeZone }) => timeZone}
        renderItem={({ timeZone, place }) => (
          <OptionRow
            label={`${place} · ${readable(timeZone)}`}
            chosen={timeZone === value}
            onPress={() => {
              onChange(timeZone);
              onClose();
            }}
          />
        )}
        header={<SearchField label={t('common.search')} onSearch={setSearch} autoFocus />}
        empty={
          <QueryView query={query}>
            {() => <EmptyState icon="search" title={t('common.noResults')} />}
          </QueryView>
        }
      />
    </Sheet>
  );
}
