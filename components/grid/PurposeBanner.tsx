import { usePurposeText } from '@/components/booking/usePurposeText';
import { IconButton } from '@/components/ui/IconButton';
import { useText } from '@/lib/i18n';
import type { BookingPurpose } from '@/lib/rules/bookingWish';

import { GridBanner } from './GridBanner';

/** Says what the next pick is for, when the member came to the grid to move a booking or for a game. */
export function PurposeBanner({ purpose, onDrop }: { purpose: BookingPurpose; onDrop: () => void }) {
  const { t } = useText();
  const message = usePurposeText(purpose);
  if (!message) return null;
  return (
    <GridBanner tone="partner" message={message}>
      <IconButton icon="close" label={t('common.cancel')} onPress={onDrop} />
    </GridBanner>
  );
}
