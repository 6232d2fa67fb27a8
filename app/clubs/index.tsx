import { router } from 'expo-router';
import { useState } from 'react';

import { AskToProve } from '@/components/account/AskToProve';
import { ClubListingCard } from '@/components/clubs/ClubListingCard';
import { MyClubs } from '@/components/clubs/MyClubs';
import { RosterOffers } from '@/components/clubs/RosterOffers';
import { Hello } from '@/components/home/Hello';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SectionHead } from '@/components/ui/SectionHead';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useAdmission } from '@/lib/hooks/useMe';
import { useClubSearch } from '@/lib/hooks/useMemberships';
import { useText } from '@/lib/i18n';
import { foldForSearch } from '@/lib/rules/search';
import type { ClubListing } from '@/types/clubs';

export default function ClubPickerScreen() {
  const { t } = useText();
  const isVisitor = useAdmission() === 'visitor';
  const [search, setSearch] = useState('');
  const clubs = useClubSearch(search);

  const namesakesOf = (club: ClubListing) =>
    clubs.items.filter(({ name }) => foldForSearch(name) === foldForSearch(club.name)).length;

  // Someone who installs the app after getting a link has only this field to put it in.
  function searchOrFollow(typed: string) {
    const token = /\/join\/(\w{32})/i.exec(typed)?.[1];
    if (token) router.push(`/join/${token}`);
    else setSearch(typed);
  }

  return (
    <Screen
      title={t('account.clubs.title')}
      scroll={false}
      backTo={isVisitor ? null : '/'}
      actions={
        <IconButton
          icon="settings-outline"
          label={t('profile.settings')}
          onPress={() => router.push('/settings')}
        />
      }
      footer={
        <Button
          variant="outline"
          icon="add"
          label={t('account.clubs.create')}
          onPress={() => router.push('/clubs/new')}
        />
      }
    >
      <PagedList
        query={clubs}
        keyOf={(club) => club.id}
        renderItem={(club) => <ClubListingCard club={club} hasNamesake={namesakesOf(club) > 1} />}
        skeleton={<Skeleton count={3} />}
        header={
          <>
            {isVisitor && (
              <>
                <Hello />
                <Text tone="secondary">{t('account.clubs.intro')}</Text>
              </>
            )}
            <RosterOffers />
            {isVisitor && <AskToProve />}
            <MyClubs />
            <SectionHead title={t('account.clubs.find')} />
            <SearchField label={t('account.clubs.search')} onSearch={searchOrFollow} />
          </>
        }
        empty={
          <EmptyState
            icon="search"
            title={t(search ? 'account.clubs.noMatch' : 'account.clubs.none')}
            message={t(search ? 'account.clubs.noMatchHint' : 'account.clubs.noneHint')}
          />
        }
      />
    </Screen>
  );
}
