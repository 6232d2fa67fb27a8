import type { ComponentProps } from 'react';

import { PersonRow } from '@/components/ui/PersonRow';
import { useText } from '@/lib/i18n';
import type { Member } from '@/types/members';

import { openMember } from './openMember';

interface Props extends Omit<ComponentProps<typeof PersonRow>, 'person'> {
  member: Pick<Member, 'user' | 'level' | 'rating'>;
}

/** A member with their level and rating. Unless told otherwise, it opens their profile. */
export function MemberRow({ member: { user, level, rating }, ...row }: Props) {
  const { t } = useText();
  return (
    <PersonRow
      person={user}
      detail={`${t(`common.levels.${level}`)} · ${rating}`}
      onPress={() => openMember(user.id)}
      {...row}
    />
  );
}
