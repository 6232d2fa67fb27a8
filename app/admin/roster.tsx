import { router } from 'expo-router';
import { useState } from 'react';

import { EntrySheet } from '@/components/admin/roster/EntrySheet';
import { RosterGate } from '@/components/admin/roster/RosterGate';
import { RosterProgress } from '@/components/admin/roster/RosterProgress';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { PersonRow } from '@/components/ui/PersonRow';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Segments } from '@/components/ui/Segments';
import { useRoster } from '@/lib/hooks/useRoster';
import { useText } from '@/lib/i18n';
import type { RosterEntry } from '@/types/roster';

const LISTS = ['waiting', 'joined'] as const;

export default function RosterScreen() {
  const { t } = useText();
  const [q, setSearch] = useState('');
  const [show, setShow] = useState<(typeof LISTS)[number]>('waiting');
  const [chosen, setChosen] = useState<RosterEntry | null>(null);
  const { progress, entries } = useRoster({ q, show });
  const counts = progress.data;
  const isEmpty = !counts || counts.joined + counts.waiting === 0;

  const header = !isEmpty && (
    <>
      <RosterProgress {...counts} />
      <Segments
        label={t('admin.pages.roster')}
        options={LISTS.map((value) => ({
          value,
          label: `${t(`admin.roster.show.${value}`)} (${counts[value]})`,
        }))}
        value={show}
        onChange={setShow}
      />
      <SearchField label={t('admin.members.search')} onSearch={setSearch} />
    </>
  );
  const footer = (
    <RosterGate>
      <Button icon="add" label={t('admin.roster.add')} onPress={() => router.push('/admin/roster-import')} />
    </RosterGate>
  );

  return (
    <Screen title={t('admin.pages.roster')} backTo="/admin" scroll={false} footer={footer}>
      <PagedList
        query={entries}
        header={header}
        keyOf={({ id }) => id}
        renderItem={(entry) => (
          <PersonRow
            person={{ id: entry.id, displayName: entry.name, photoUrl: null }}
            detail={entry.joined ? entry.email : `${entry.email} · ${t(`admin.roster.mail.${entry.mail}`)}`}
            onPress={() => setChosen(entry)}
          />
        )}
        empty={
          isEmpty ? (
            <EmptyState
              icon="list-outline"
              title={t('admin.roster.empty')}
              message={t('admin.roster.intro')}
            />
          ) : (
            <EmptyState
              icon="people-outline"
              title={t(q ? 'common.noResults' : `admin.roster.nobody.${show}`)}
            />
          )
        }
      />
      {chosen && <EntrySheet entry={chosen} onClose={() => setChosen(null)} />}
    </Screen>
  );
}
