import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BookSheet } from '@/components/booking/BookSheet';
import { ClubTimeNote } from '@/components/ui/ClubTimeNote';
import { Sheet } from '@/components/ui/Sheet';
import { useAvailability, useNextDayPrefetch } from '@/lib/hooks/useAvailability';
import { useClub } from '@/lib/hooks/useMe';
import { serverNow } from '@/lib/hooks/useNow';
import { useText } from '@/lib/i18n';
import { type Wish, wishFor } from '@/lib/rules/bookingWish';
import { freeGaps } from '@/lib/rules/freeGaps';
import type { GridPiece } from '@/lib/rules/gridLayout';
import type { Availability, Court, FreeCourt } from '@/types/courts';

import { BlockedSheet } from './BlockedSheet';
import { DayClosureBanner } from './ClosureBanner';
import { DateStrip } from './DateStrip';
import { DayOverBanner } from './DayOverBanner';
import { DayView } from './DayView';
import { GridToolbar } from './GridToolbar';
import { NextFreeCourts } from './NextFreeCourts';
import { PurposeBanner } from './PurposeBanner';
import { useCourtsLink } from './useCourtsLink';

type OpenSheet = { wish?: Wish; blockId?: string; nextFree?: true };

export function CourtsView() {
  const { t } = useText();
  const club = useClub();
  const { date, setDate, openAt, courtId, purpose, dropPurpose, dropSlot } = useCourtsLink();
  const query = useAvailability(date);
  const day = query.data;
  useNextDayPrefetch(date, day !== undefined);
  const [sheet, setSheet] = useState<OpenSheet>({});
  const findFree = () => setSheet({ nextFree: true });
  // Its sheet goes when the block is lifted.
  const block = day?.blocks.find(({ id }) => id === sheet.blockId);

  /** The slot that a link leads to: the one that it names, or for an agreed match any that is free at its time. */
  function linkedWish({ courts }: Availability, start: string): Wish | undefined {
    const court = courts.find(({ id }) => id === courtId);
    if (court) return { courtId: court.id, courtName: court.name, start };
    const gaps =
      day && purpose.agreedMatchId ? freeGaps(day, club.minSlots * club.slotMinutes, serverNow()) : [];
    const gap = gaps.find((free) => free.start === start);
    return gap && { courtId: gap.courtId, courtName: gap.courtName, start };
  }

  // Each link opens its sheet once.
  const link = openAt && `${openAt} ${courtId} ${purpose.agreedMatchId}`;
  const [followedLink, setFollowedLink] = useState<string>();
  if (day && followedLink !== link) {
    setFollowedLink(link);
    const wish = openAt && linkedWish(day, openAt);
    if (wish) setSheet({ wish });
  }

  function close() {
    setSheet({});
    if (courtId) dropSlot();
  }

  function pickCell({ id, name }: Court, piece: GridPiece) {
    if (piece.kind === 'booking') router.push(`/booking/${piece.booking.id}`);
    else if (piece.kind !== 'block') setSheet({ wish: { courtId: id, courtName: name, start: piece.start } });
    else if (piece.block.eventId) router.push(`/event/${piece.block.eventId}`);
    else setSheet({ blockId: piece.block.id });
  }

  function pickFree(free: FreeCourt) {
    setDate(free.date);
    setSheet({ wish: wishFor(free) });
  }

  return (
    <>
      <View style={styles.controls}>
        <GridToolbar
          date={date}
          onPickDay={setDate}
          onFindFree={day?.courts.length === 0 ? undefined : findFree}
        />
        <DateStrip date={date} onChange={setDate} />
        {day?.slots[0] && (
          <View style={styles.note}>
            <ClubTimeNote at={day.slots[0].start} />
          </View>
        )}
        {day && <DayClosureBanner day={day} />}
        {day && <DayOverBanner day={day} onPickDay={setDate} />}
        <PurposeBanner purpose={purpose} onDrop={dropPurpose} />
      </View>
      <DayView
        query={query}
        openAt={openAt}
        movingId={purpose.moveId}
        onPick={pickCell}
        onFindFree={findFree}
      />
      {sheet.wish && (
        <BookSheet wish={sheet.wish} purpose={purpose} onFulfilled={dropPurpose} onClose={close} />
      )}
      {block && <BlockedSheet block={block} slots={day?.slots ?? []} onClose={close} />}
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

/** Wide enough for all of an admin's shortcuts, which a mouse cannot swipe to. */
const CONTROLS_WIDTH = 860;

const styles = StyleSheet.create({
  controls: { alignSelf: 'center', width: '100%', maxWidth: CONTROLS_WIDTH },
  note: { alignItems: 'center' },
});
