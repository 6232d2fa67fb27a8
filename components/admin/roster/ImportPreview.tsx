import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormError } from '@/components/ui/FormError';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Fill, Row } from '@/components/ui/Layout';
import { List } from '@/components/ui/List';
import { MenuRow } from '@/components/ui/MenuRow';
import { goBack, leaveSaved } from '@/components/ui/navigation';
import { quickAction } from '@/components/ui/quickAction';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/Toast';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useOnline } from '@/lib/hooks/useOnline';
import { useAddToRoster } from '@/lib/hooks/useRoster';
import { useText } from '@/lib/i18n';
import { type ChosenColumns, ROSTER, type RosterPreview, type RosterRow } from '@/types/roster';

import { ColumnsSheet } from './ColumnsSheet';

interface Props {
  preview: RosterPreview;
  onColumns: (columns: ChosenColumns) => Promise<void>;
  onRestart: () => void;
}

/** Those who are members already are sent too when they have a rating, which may still become their starting one. */
const isWorthSending = ({ problem, rating }: RosterRow) =>
  !problem || (problem === 'already_member' && rating !== null);

export function ImportPreview({ preview, onColumns, onRestart }: Props) {
  const { t } = useText();
  const online = useOnline();
  const adding = useAddToRoster();
  const lists = {
    ready: preview.rows.filter(({ problem }) => !problem),
    problems: preview.rows.filter(({ problem }) => problem),
  };
  const [chosenList, setList] = useState<keyof typeof lists>('ready');
  const list = lists.ready.length === 0 ? 'problems' : chosenList;
  const [mail, setMail] = useState(true);
  const [isChoosing, setChoosing] = useState(false);
  const count = lists.ready.length;
  const rows = preview.rows
    .filter(isWorthSending)
    .flatMap(({ name, email, level, rating }) => (name && email ? { name, email, level, rating } : []));

  function onSuccess({ added }: { added: number }) {
    toast(added > 0 ? t('admin.roster.preview.added', { count: added }) : t('common.saved'));
    leaveSaved(() => goBack('/admin/roster'));
  }

  const header = (
    <>
      <MenuRow
        icon="options-outline"
        label={t('admin.roster.preview.columns')}
        detail={Object.values(preview.columns)
          .flatMap((column) => preview.headers[column ?? -1] ?? [])
          .join(' · ')}
        onPress={() => setChoosing(true)}
      />
      <Segments
        label={t('admin.roster.add')}
        options={(['ready', 'problems'] as const).map((value) => ({
          value,
          label: `${t(`admin.roster.preview.${value}`)} (${lists[value].length})`,
        }))}
        value={list}
        onChange={setList}
      />
    </>
  );
  const footer = (
    <>
      {count > 0 && <ToggleRow label={t('admin.roster.preview.mailNow')} value={mail} onChange={setMail} />}
      <FormError problem={adding.error?.problem} />
      <Button
        label={
          count === 0 && rows.length > 0
            ? t('admin.roster.preview.ratingsOnly')
            : t('admin.roster.preview.confirm', { count })
        }
        disabled={!online || rows.length === 0}
        loading={adding.isPending}
        onPress={() => adding.mutate({ rows, mail }, { onSuccess })}
      />
    </>
  );

  return (
    <Screen
      title={t('admin.roster.add')}
      backTo="/admin/roster"
      scroll={false}
      unsaved={count > 0}
      actions={<IconButton icon="refresh" label={t('admin.roster.preview.another')} onPress={onRestart} />}
      footer={footer}
    >
      <List
        items={lists[list]}
        header={header}
        keyOf={({ row }) => String(row)}
        renderItem={(row) => <PreviewRow {...row} />}
      />
      {isChoosing && (
        <ColumnsSheet
          preview={preview}
          onChange={(columns) => quickAction(onColumns(columns))}
          onClose={() => setChoosing(false)}
        />
      )}
    </Screen>
  );
}

function PreviewRow({ row, name, email, level, rating, problem, cause }: RosterRow) {
  const { t } = useText();
  const facts = [email, level && t(`common.levels.${level}`), rating].filter(Boolean).join(' · ');
  return (
    <Card>
      <Column gap="xs">
        <Row>
          <Fill>
            <Text variant="strong">{name ?? '—'}</Text>
          </Fill>
          <Text variant="caption" tone="muted">
            {t('admin.roster.preview.row', { row })}
          </Text>
        </Row>
        {facts !== '' && (
          <Text variant="caption" tone="secondary">
            {facts}
          </Text>
        )}
        {problem && (
          <Text variant="small" tone={problem.startsWith('already') ? 'muted' : 'danger'}>
            {t(`admin.roster.problems.${problem}`, { ...ROSTER, cause })}
          </Text>
        )}
      </Column>
    </Card>
  );
}
