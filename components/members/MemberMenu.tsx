import { useState } from 'react';

import { SharedGames } from '@/components/safety/SharedGames';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { MenuRow, MenuGroup } from '@/components/ui/MenuRow';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { toast } from '@/components/ui/Toast';
import { useEndConnection } from '@/lib/hooks/useConnections';
import { useOnline } from '@/lib/hooks/useOnline';
import { useBlockMember, useReportMember } from '@/lib/hooks/useSafety';
import { useText } from '@/lib/i18n';
import type { MemberProfile } from '@/types/connections';

/** The header button for the rarer things: remove the connection, block and report. */
export function MemberMenu({ member }: { member: MemberProfile }) {
  const { t } = useText();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('social.profile.more')} onPress={() => setOpen(true)} />
      {open && <MenuSheet member={member} onClose={() => setOpen(false)} />}
    </>
  );
}

function MenuSheet({ member, onClose }: { member: MemberProfile; onClose: () => void }) {
  const { t, nameOf } = useText();
  const disabled = !useOnline();
  const [asking, setAsking] = useState<'remove' | 'block' | 'report'>();
  const writes = { remove: useEndConnection(), block: useBlockMember(), report: useReportMember() };
  const userId = member.user.id;
  const named = { name: nameOf(member.user) };

  const dialog = (action: keyof typeof writes) => ({
    visible: asking === action,
    danger: true,
    loading: writes[action].isPending,
    problem: writes[action].error?.problem,
    onClose: () => setAsking(undefined),
  });

  const done = (said: Parameters<typeof t>[0]) => ({
    onSuccess: () => {
      onClose();
      toast(t(said, named));
    },
  });

  return (
    <Sheet visible typedTitle title={named.name} onClose={onClose}>
      <MenuGroup>
        {member.connected && (
          <MenuRow
            icon="person-remove-outline"
            label={t('social.connections.remove')}
            disabled={disabled}
            onPress={() => setAsking('remove')}
          />
        )}
        {!member.blocked && (
          <MenuRow
            danger
            icon="ban-outline"
            label={t('social.safety.block')}
            disabled={disabled}
            onPress={() => setAsking('block')}
          />
        )}
        <MenuRow
          danger
          icon="flag-outline"
          label={t('social.safety.report')}
          disabled={disabled}
          onPress={() => setAsking('report')}
        />
      </MenuGroup>
      <ConfirmDialog
        {...dialog('remove')}
        title={t('social.connections.removeTitle', named)}
        message={t('social.connections.removeMessage')}
        confirmLabel={t('common.remove')}
        onConfirm={() => writes.remove.mutate({ userId }, done('social.connections.removed'))}
      />
      <ConfirmDialog
        {...dialog('block')}
        title={t('social.safety.blockTitle', named)}
        message={t('social.safety.blockMessage')}
        confirmLabel={t('social.safety.block')}
        onConfirm={() => writes.block.mutate({ userId }, done('social.safety.blocked'))}
      >
        <SharedGames other={member.user} />
      </ConfirmDialog>
      <ConfirmDialog
        {...dialog('report')}
        reason="required"
        title={t('social.safety.reportTitle', named)}
        message={t('social.safety.reportMessage')}
        confirmLabel={t('social.safety.sendReport')}
        onConfirm={(reason) => writes.report.mutate({ userId, reason }, done('social.safety.reported'))}
      >
        {member.role === 'admin' && <Notice message={t('social.safety.reportOnlyAdmin')} />}
      </ConfirmDialog>
    </Sheet>
  );
}
