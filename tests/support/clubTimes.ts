import fc from 'fast-check';

export const daily = (open, close) =>
  Object.fromEntries(['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'].map((day) => [day, [open, close]]));

export const settings = (changes = {}) => ({
  timeZone: 'Europe/Berlin',
  openingHours: daily('08:00', '22:00'),
  slotMinutes: 60,
  minSlots: 1,
  maxSlots: 2,
  cancelCutoffHours: 2,
  bookAheadDays: 365,
  ...changes,
});

/** "YYYY-MM-DD HH:mm" straight from Intl, as a second opinion on the rules. */
export const wallClock = (instant, timeZone) =>
  new Date(instant).toLocaleString('sv-SE', { timeZone }).slice(0, 16);

// Changes at midnight, by half an hour and at quarter-hour offsets are among these.
const CLOCK_CHANGES = {
  'Europe/Berlin': ['2027-03-28', '2027-10-31'],
  'America/New_York': ['2027-03-14', '2027-11-07'],
  'America/Santiago': ['2027-04-03', '2027-09-05'],
  'America/Havana': ['2027-03-14', '2027-11-07'],
  'America/Nuuk': ['2027-03-27', '2027-10-30'],
  'Australia/Lord_Howe': ['2027-04-04', '2027-10-03'],
  'Pacific/Chatham': ['2027-04-04', '2027-09-26'],
  'Asia/Kathmandu': ['2027-06-01'],
  'Pacific/Kiritimati': ['2027-12-31'],
  'Pacific/Pago_Pago': ['2028-02-29'],
};

/** A zone, and a day on or beside one of its clock changes. */
export const anyDayInAnyZone = fc
  .tuple(
    fc.constantFrom(
      ...Object.entries(CLOCK_CHANGES).flatMap(([zone, days]) => days.map((day) => [zone, day])),
    ),
    fc.constantFrom(0, 0, 0, -1, 1),
  )
  .map(([[timeZone, day], shift]) => ({
    timeZone,
    day: new Date(Date.parse(day) + shift * 86_400_000).toISOString().slice(0, 10),
  }));

const clock = (quarters) =>
  `${String(Math.floor(quarters / 4)).padStart(2, '0')}:${String((quarters % 4) * 15).padStart(2, '0')}`;

/** An opening and a closing time, often at the day's very ends. */
export const anyHours = fc
  .uniqueArray(fc.oneof(fc.nat(96), fc.constantFrom(0, 10, 94, 96)), { minLength: 2, maxLength: 2 })
  .map((quarters) => quarters.sort((one, other) => one - other).map(clock));
