import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FactRow } from '@/components/ui/FactRow';
import { Row } from '@/components/ui/Layout';
import { PagedList } from '@/components/ui/PagedList';
import { PersonRow } from '@/components/ui/PersonRow';
import { quickAction } from '@/components/ui/quickAction';
import { toast } from '@/components/ui/Toast';
import { useApproveRequests, useChangeMember, useJoinRequests } from '@/lib/hooks/useAdmin';
import { useOnline } from '@/lib/hooks/useOnline';
import { useText } from '@/lib/i18n';
import { PAGE_MAX } from '@/types/constants';
import type { Member } from '@/types/members';
import type { Person } from '@/types/people';

import { MemberChangeDialog } from './MemberChangeDialog';
import { SharedAddress } from './SharedAddress';

export function JoinRequests({ header }: { header: ReactNode }) {
  const { t } = useText();
  const requests = useJoinRequests();
  const [rejecting, setRejecting] = useState<Person | null>(null);
  const close = () => setRejecting(null);
  /** Null unless several are being selected. */
  const [ticked, setTicked] = useState<string[] | null>(null);
  const waitingIds = requests.items.map(({ user }) => user.id);

  const row = (request: Member) => {
    const { id } = request.user;
    return ticked ? (
      <RequestRow
        request={request}
        selected={ticked.includes(id)}
        onPress={() =>
          setTicked(ticked.includes(id) ? ticked.filter((other) => other !== id) : [...ticked, id])
        }
      />
    ) : (
      <RequestRow
        request={request}
        actions={<Answers key={id} person={request.user} onReject={setRejecting} />}
      />
    );
  };

  return (
    <>
      <PagedList
        query={requests}
        header={
          <>
            {header}
            {(ticked || waitingIds.length > 1) && (
              <Selection waitingIds={waitingIds} ticked={ticked} onChange={setTicked} />
            )}
          </>
        }
        keyOf={({ user }) => user.id}
        renderItem={row}
        empty={
          <EmptyState
            icon="checkmark-done"
            title={t('admin.members.noRequests')}
            message={t('admin.members.noRequestsHint')}
            action={{ label: t('admin.pages.links'), onPress: () => router.push('/invite-link') }}
          />
        }
      />
      {rejecting && <MemberChangeDialog person={rejecting} change="reject" onDone={close} onClose={close} />}
    </>
  );
}

interface SelectionProps {
  waitingIds: string[];
  ticked: string[] | null;
  onChange: (ticked: string[] | null) => void;
}

function Selection({ waitingIds, ticked, onChange }: SelectionProps) {
  const { t } = useText();
  const approval = useApproveRequests();
  const online = useOnline();
  if (!ticked) {
    return (
      <Button
        compact
        variant="outline"
        icon="checkbox-outline"
        label={t('admin.members.select')}
        onPress={() => onChange([])}
      />
    );
  }

  const userIds = waitingIds.filter((id) => ticked.includes(id)).slice(0, PAGE_MAX);
  const approve = () =>
    quickAction(approval.mutateAsync({ userIds }), ({ approved }) => {
      toast(t('admin.members.approvedSome', { count: approved }));
      onChange(null);
    });
  return (
    <>
      <Row equal>
        <Button compact variant="outline" label={t('common.cancel')} onPress={() => onChange(null)} />
        <Button
          compact
          variant="outline"
          label={t('admin.members.selectAll')}
          onPress={() => onChange(waitingIds)}
        />
      </Row>
      <Button
        label={t('admin.members.approveSome', { count: userIds.length })}
        disabled={!online || userIds.length === 0}
        loading={approval.isPending}
        onPress={approve}
      />
    </>
  );
}

interface RowProps {
  request: Member;
  selected?: boolean;
  onPress?: () => void;
  actions?: ReactNode;
}

function RequestRow({ request, ...row }: RowProps) {
  const { t, nameOf } = useText();
  const { user, level, invitedBy, note } = request;
  const facts = [
    t(`common.levels.${level}`),
    invitedBy && t('admin.members.invitedBy', { name: nameOf(invitedBy) }),
  ];
  return (
    <PersonRow
      {...row}
      person={user}
      detail={facts.filter(Boolean).join(' · ')}
      badge={
        <>
          {note ? <FactRow icon="chatbox-outline" text={note} /> : null}
          <SharedAddress member={request} />
        </>
      }
    />
  );
}

function Answers({ person, onReject }: { person: Person; onReject: (person: Person) => void }) {
  const { t } = useText();
  const update = useChangeMember();
  const offline = !useOnline();
  const name = person.displayName;
  const approve = () =>
    quickAction(update.mutateAsync({ userId: person.id, status: 'active' }), () =>
      toast(t('admin.members.approved', { name })),
    );

  return (
    <Row equal>
      <Button
        compact
        variant="outline"
        label={t('admin.members.reject.action')}
        accessibilityLabel={`${t('admin.members.reject.action')} ${name}`}
        disabled={offline || update.isPending}
        onPress={() => onReject(person)}
      />
      <Button
        compact
        label={t('admin.members.approve')}
        accessibilityLabel={`${t('admin.members.approve')} ${name}`}
        loading={update.isPending}
        disabled={offline}
        onPress={approve}
      />
    </Row>
  );
}
