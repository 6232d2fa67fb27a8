import { Clashes } from '@/components/ui/Clashes';
import { SaveFooter } from '@/components/ui/SaveFooter';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useEditForm } from '@/lib/hooks/useEditForm';
import { useRenameTeam } from '@/lib/hooks/useTeams';
import { useText } from '@/lib/i18n';
import { type Team, teamNameInput } from '@/types/teams';

export function RenameTeamSheet({ team, onClose }: { team: Team; onClose: () => void }) {
  const { t } = useText();
  const rename = useRenameTeam();
  const form = useEditForm(teamNameInput, { name: team.name });

  async function save() {
    if (await form.submit(({ name }) => name && rename.mutateAsync({ teamId: team.id, name }))) onClose();
  }

  return (
    <Sheet
      visible
      title={t('teams.rename')}
      unsaved={form.isDirty}
      onClose={onClose}
      footer={<SaveFooter label={t('common.save')} form={form} onPress={save} />}
    >
      <TextField label={t('teams.name')} autoFocus onSubmitEditing={save} {...form.field('name')} />
      <Clashes form={form} labels={{ name: t('teams.name') }} />
    </Sheet>
  );
}
