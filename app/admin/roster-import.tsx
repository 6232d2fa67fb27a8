import { useState } from 'react';

import { ImportPreview } from '@/components/admin/roster/ImportPreview';
import { ImportSource } from '@/components/admin/roster/ImportSource';
import { RosterGate } from '@/components/admin/roster/RosterGate';
import { Screen } from '@/components/ui/Screen';
import { type RosterSource, useRosterPreview } from '@/lib/hooks/useRoster';
import { useText } from '@/lib/i18n';
import type { RosterPreview } from '@/types/roster';

export default function RosterImportScreen() {
  const { t } = useText();
  const reading = useRosterPreview();
  const [pasted, setPasted] = useState('');
  const [read, setRead] = useState<{ source: RosterSource; preview: RosterPreview } | null>(null);
  const show = async (source: RosterSource) =>
    setRead({ source, preview: await reading.mutateAsync(source) });

  return read ? (
    <ImportPreview
      preview={read.preview}
      onColumns={(columns) => show({ ...read.source, columns: { ...read.source.columns, ...columns } })}
      onRestart={() => setRead(null)}
    />
  ) : (
    <Screen title={t('admin.roster.add')} backTo="/admin/roster" unsaved={pasted !== ''}>
      <RosterGate>
        <ImportSource pasted={pasted} onPaste={setPasted} onBytes={(bytes) => show({ bytes })} />
      </RosterGate>
    </Screen>
  );
}
