import { useMutation } from '@tanstack/react-query';

import { OrDivider } from '@/components/account/AuthFrame';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/FormError';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { problemOf } from '@/lib/client/ApiError';
import { useOnline } from '@/lib/hooks/useOnline';
import { pickRosterFile } from '@/lib/hooks/useRoster';
import { useText } from '@/lib/i18n';

interface Props {
  pasted: string;
  onPaste: (text: string) => void;
  onBytes: (bytes: ArrayBuffer) => Promise<void>;
}

export function ImportSource({ pasted, onPaste, onBytes }: Props) {
  const { t } = useText();
  const offline = !useOnline();
  const file = useMutation({ mutationFn: () => pickRosterFile().then((bytes) => bytes && onBytes(bytes)) });
  // With its mark in front, the server need not guess the encoding of a few short lines.
  const rows = useMutation({ mutationFn: () => onBytes(new TextEncoder().encode(`\ufeff${pasted}`).buffer) });

  return (
    <>
      <Text tone="secondary">{t('admin.roster.source.hint')}</Text>
      <Button
        icon="document-outline"
        label={t('admin.roster.source.pick')}
        disabled={offline}
        loading={file.isPending}
        onPress={() => file.mutate()}
      />
      <FormError problem={file.error && problemOf(file.error)} />
      <OrDivider />
      <TextField
        label={t('admin.roster.source.paste')}
        value={pasted}
        onChange={onPaste}
        problem={rows.error ? problemOf(rows.error) : undefined}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button
        variant="outline"
        label={t('admin.roster.source.check')}
        disabled={offline || pasted.trim() === ''}
        loading={rows.isPending}
        onPress={() => rows.mutate()}
      />
    </>
  );
}
