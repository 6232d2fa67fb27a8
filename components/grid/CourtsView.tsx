import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BookSheet } from '@/components/booking/BookSheet';
import { Sheet } from '@/components/ui/Sheet';
import { useAvailability, useNextDayPrefetch } from '@/lib/hooks/useAvailability';
import { useClub } from '@/lib/hooks/useMe';
import { serverNow } from '@/lib/hooks/useNow';
import { useText } from '@/lib/i18n';
import { proposedLength, type Wish, wishFor } from '@/lib/rules/bookingWish';
import { durationsThatFit, freeGaps } from '@/lib/rules/freeGaps';
import type { GridPiece } from '@/lib/rules/gridLayout';
import { COLUMN_WIDTH } from '@/lib/theme';
import { useLastLength } from '@/store/useLastLength';
import type { Booking } from '@/types/bookings';
import type { Court, FreeCourt } from '@/types/courts';

import { BlockedSheet } from './BlockedSheet';
import { DateStrip } from './DateStrip';
import { DayOverBanner } from './DayOverBanner';
import { DayView } from './DayView';
import { GridShortcuts } from './GridShortcuts';
import { NextFreeCourts } from './NextFreeCourts';
import { PurposeBanner } from './PurposeBanner';
import { useCourtsLink } from './useCourtsLink';

type OpenSheet = { wish?: Wish; blockId?: string; nextFree?: true };

export function CourtsView() {
  const { t } = useText();
  const club = useClub();
  const lastLength = useLastLength(({ minutes }) => minutes);
  const { date, setDate, openAt, purpose, dropPurpose } = useCourtsLink();
  const query = useAvailability(date);
  useNextDayPrefetch(date, query.data !== undefined);
  const [sheet, setSheet] = useState<OpenSheet>({});
  const close = () => setSheet({});
  const findFree = () => setSheet({ nextFree: true });
  // Its sheet goes when the block is lifted.
  const block = query.data?.blocks.find(({ id }) => id === sheet.blockId);

  // A link from a match invitation opens the sheet, once, on a court that is free at the agreed time.
  const [proposedFor, setProposedFor] = useState<string>();
  if (query.data && proposedFor !== purpose.invitationId) {
    setProposedFor(purpose.invitationId);
    const gap = freeGaps(query.data, club.minSlots * club.slotMinutes, serverNow()).find(
      ({ start }) => start === openAt,
    );
    if (purpose.invitationId && gap) setSheet({ wish: wishFor(gap) });
  }

  function wishAt({ id: courtId, name: courtName }: Court, start: string): Wish {
    const durations = query.data ? durationsThatFit(club, query.data, courtId, start, serverNow()) : [];
    return { courtId, courtName, start, minutes: proposedLength(durations, lastLength) };
  }

  function pickCell(court: Court, piece: GridPiece) {
    if (piece.kind === 'booking') router.push(`/booking/${piece.booking.id}`);
    else if (piece.kind === 'block') setSheet({ blockId: piece.block.id });
    else setSheet({ wish: wishAt(court, piece.start) });
  }

  function pickFree(free: FreeCourt) {
    setDate(free.date);
    setSheet({ wish: wishFor(free) });
  }

  function fulfilPurpose({ id: bookingId }: Booking) {
    const { invitationId, inviteUserId: userId } = purpose;
    if (!invitationId && !userId) return;
    close();
    dropPurpose();
    if (userId) router.push({ pathname: '/invite', params: { kind: 'session', bookingId, userId } });
    else router.push(`/booking/${bookingId}`);
  }

  return (
    <>
      <View style={styles.controls}>
        <DateStrip date={date} onChange={setDate} />
        {query.data?.courts.length !== 0 && <GridShortcuts onFindFree={findFree} />}
        {query.data && <DayOverBanner day={query.data} onPickDay={setDate} />}
        <PurposeBanner purpose={purpose} onDrop={dropPurpose} />
      </View>
      <DayView query={query} openAt={openAt} onPick={pickCell} onFindFree={findFree} />
      {sheet.wish && (
        <BookSheet wish={sheet.wish} purpose={purpose} onBooked={fulfilPurpose} onClose={close} />
      )}
      {block && <BlockedSheet block={block} slots={query.data?.slots ?? []} onClose={close} />}
      <Sheet
        visible={Boolean(sheet.nextFree)}
        scroll={false}
        title={t('grid.nextFree.title')}
        onClose={close}
      >
        <NextFreeCourts onPick={pickFree} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { alignSelf: 'center', width: '100%', maxWidth: COLUMN_WIDTH },
});
