import { ChipGroup } from '@/components/ui/ChipGroup';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useText } from '@/lib/i18n';

interface Props {
  durations: number[];
  value: number;
  onChange: (minutes: number) => void;
}

export function DurationChips({ durations, value, onChange }: Props) {
  const { t } = useText();
  const { duration } = useClubTime();
  const options = durations.map((minutes) => ({ value: minutes, label: duration(minutes) }));
  return <ChipGroup label={t('booking.book.duration')} options={options} value={value} onChange={onChange} />;
}
