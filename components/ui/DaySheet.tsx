import { MonthCalendar } from './MonthCalendar';
import { Sheet } from './Sheet';

/** Days are written YYYY-MM-DD. */
export interface DayChoice {
  value: string | null | undefined;
  onChange: (day: string) => void;
  min?: string;
  max?: string;
}

interface Props extends DayChoice {
  visible: boolean;
  title: string;
  onClose: () => void;
}

export function DaySheet({ visible, title, onClose, onChange, ...choice }: Props) {
  return (
    <Sheet visible={visible} title={title} onClose={onClose}>
      <MonthCalendar
        {...choice}
        onChange={(day) => {
          onChange(day);
          onClose();
        }}
      />
    </Sheet>
  );
}
