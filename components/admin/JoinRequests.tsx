import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Layout';
import { PagedList } from '@/components/ui/PagedList';
import { PersonRow } from '@/components/ui/PersonRow';
import { toast, toastProblem } from '@/components/ui/Toast';
import { problemOf } from '@/lib/client/ApiError';
import { useChangeMember, useJoinRequests } from '@/lib/hooks/useAdmin';
import { useOnline } from '@/lib/hooks/useOnline';
import { useText } from '@/lib/i18n';
import type { Member } from '@/types/members';
import type { Person } from '@/types/people';

import { MemberChangeDialog } from './MemberChangeDialog';

export function JoinRequests({ header }: { header: ReactNode }) {
  const { t } = useText();
  const requests = useJoinRequests();
  const [rejecting, setRejecting] = useState<Person | null>(null);
  const close = () => setRejecting(null);
  return (
    <>
      <PagedList
        query={requests}
        header={header}
        keyOf={({ user }) => user.id}
        renderItem={(request) => (
          <RequestRow key={request.user.id} request={request} onReject={() => setRejecting(request.user)} />
        )}
        empty={
          <EmptyState
            icon="checkmark-done"
            title={t('admin.members.noRequests')}
            message={t('admin.members.noRequestsHint')}
            action={{ label: t('home.invite'), onPress: () => router.push('/invite-link') }}
          />
        }
      />
      {rejecting && <MemberChangeDialog person={rejecting} change="reject" onDone={close} onClose={close} />}
    </>
  );
}

function RequestRow({
  request: { user, level, invitedBy },
  onReject,
}: {
  request: Member;
  onReject: () => void;
}) {
  const { t, nameOf } = useText();
  const update = useChangeMember();
  const offline = !useOnline();
  const name = user.displayName;
  const facts = [
    t(`common.levels.${level}`),
    invitedBy && t('admin.members.invitedBy', { name: nameOf(invitedBy) }),
  ];

  // Awaited, since the live update may take this row away before the reply is in.
  const approve = () =>
    update.mutateAsync({ userId: user.id, status: 'active' }).then(
      () => toast(t('admin.members.approved', { name })),
      (error: unknown) => toastProblem(problemOf(error)),
    );

  return (
    <PersonRow
      person={user}
      detail={facts.filter(Boolean).join(' · ')}
      actions={
        <Row equal>
          <Button
            compact
            variant="outline"
            label={t('admin.members.reject.action')}
            accessibilityLabel={`${t('admin.members.reject.action')} ${name}`}
            disabled={offline || update.isPending}
            onPress={onReject}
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
      }
    />
  );
}
