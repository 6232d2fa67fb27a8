import { Button } from '@/components/ui/Button';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { useText } from '@/lib/i18n';
import { type ChosenColumns, rosterFieldSchema, type RosterPreview } from '@/types/roster';

interface Props {
  preview: RosterPreview;
  onChange: (columns: ChosenColumns) => void;
  onClose: () => void;
}

export function ColumnsSheet({ preview: { columns, headers }, onChange, onClose }: Props) {
  const { t } = useText();
  const options = [
    { value: 'none' as const, label: t('admin.roster.preview.unused') },
    ...headers.map((header, value) => ({
      value,
      label: header || t('admin.roster.preview.column', { number: value + 1 }),
    })),
  ];
  return (
    <Sheet
      visible
      title={t('admin.roster.preview.columns')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      {rosterFieldSchema.options.map((field) => (
        <SelectField<number | 'none'>
          key={field}
          label={t(`admin.roster.fields.${field}`)}
          options={options}
          value={columns[field] ?? 'none'}
          onChange={(column) => onChange({ [field]: column })}
        />
      ))}
    </Sheet>
  );
}
