import { Text } from '@/components/ui/Text';
import { useFreeCourts } from '@/lib/hooks/useAgreedMatches';
import { useText } from '@/lib/i18n';

/** Whether a time could get a court as things stand. It keeps its line while it loads. */
export function CourtsFree({ start }: { start: string }) {
  const { t } = useText();
  const count = useFreeCourts(start)?.atStart.length;
  return (
    <Text variant="caption" tone={count ? 'success' : 'muted'}>
      {count === undefined
        ? '…'
        : t(count ? 'social.match.courtsFree' : 'social.match.noCourtFree', { count })}
    </Text>
  );
}
