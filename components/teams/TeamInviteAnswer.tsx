import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { toast, toastProblem } from '@/components/ui/Toast';
import type { ApiError } from '@/lib/client/ApiError';
import { useOnline } from '@/lib/hooks/useOnline';
import { useAcceptTeamInvite, useDeclineTeamInvite } from '@/lib/hooks/useTeams';
import { useText } from '@/lib/i18n';
import type { Team } from '@/types/teams';

const onError = (error: ApiError) => toastProblem(error.problem);

export function TeamInviteAnswer({ team, onDeclined }: { team: Team; onDeclined?: () => void }) {
  const { t } = useText();
  const named = { team: team.name };
  const accept = useAcceptTeamInvite(() => toast(t('teams.joined', named)));
  const decline = useDeclineTeamInvite(() => {
    toast(t('teams.declined', named), 'muted');
    onDeclined?.();
  });
  const disabled = !useOnline() || accept.isPending || decline.isPending;

  return (
    <Row equal>
      <Button
        compact
        variant="outline"
        label={t('common.decline')}
        accessibilityLabel={t('teams.declineLabel', named)}
        loading={decline.isPending}
        disabled={disabled}
        onPress={() => decline.mutate({ teamId: team.id }, { onError })}
      />
      <Button
        compact
        label={t('common.accept')}
        accessibilityLabel={t('teams.acceptLabel', named)}
        loading={accept.isPending}
        disabled={disabled}
        onPress={() => accept.mutate({ teamId: team.id }, { onError })}
      />
    </Row>
  );
}
