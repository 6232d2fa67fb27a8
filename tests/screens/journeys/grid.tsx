import { publishEvent } from '../../support/clubEvents';
import { berlinTime, book, on, TODAY } from '../../support/courtClub';
import { fireEvent, openApp, screen, server } from '../support';

// A search by role takes long enough on this many cells to hold up the frames that draw them.
const cell = (name) => screen.findByLabelText(name);

test('the phone’s grid follows the club live, draws far courts on a scroll, and opens an event', async () => {
  const { admin, members, courts } = await server.foundClub(['Ana', 'Ben'], { courts: 11 });
  const { courtId, ...evening } = on(courts[1], 18, 20, TODAY);
  await publishEvent(admin, { ...evening, title: 'Juniors', capacity: 8, courtIds: [courtId] });
  await openApp(members[0], '/courts');
  await cell('Court 1, 12:00–13:00, Free');
  expect(screen.queryByLabelText('Court 11, 12:00–13:00, Free')).toBeNull();

  await book(members[1], on(courts[0], 12, 13, TODAY));
  await cell('Court 1, 12:00–13:00, Booked by Ben');
  await admin.must('POST', '/blocks', {
    weather: true,
    start: berlinTime(14, TODAY),
    end: berlinTime(16, TODAY),
    reason: 'Storm',
  });
  await cell('Court 1, 14:00–16:00, Closed: Storm');
  await screen.findByText('Outdoor courts closed (Storm): Today, 14:00–16:00');

  fireEvent.scroll(screen.getByLabelText('Court 1, 13:00–14:00, Free'), {
    nativeEvent: { contentOffset: { x: 1000, y: 0 } },
  });
  await cell('Court 11, 12:00–13:00, Free');

  fireEvent.press(await cell('Court 2, 18:00–20:00, Event: Juniors, 8 places'));
  await screen.findByText('0 of 8 places taken');
});
