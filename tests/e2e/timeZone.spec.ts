import { expect, test } from './support/fixtures';

test("an admin finds a zone by a city, and a booking keeps its time on the club's clock", async ({
  server,
  openApp,
}) => {
  const { admin, courts } = await server.foundClub([], { courts: 1 });
  const eightInBerlin = { start: '2027-12-10T07:00:00.000Z', end: '2027-12-10T08:00:00.000Z' };
  const { id } = await admin.must('POST', '/bookings', { courtId: courts[0].id, ...eightInBerlin });
  const page = await openApp(admin, '/admin/hours');

  await page.getByRole('button', { name: 'Time zone: Europe/Berlin' }).click();
  await page.getByRole('searchbox').last().fill('victoria');
  await page.getByRole('radio', { name: 'Victoria, Canada · America/Vancouver' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect
    .poll(async () => (await admin.must('GET', `/bookings/${id}`)).start)
    .toBe('2027-12-10T15:00:00.000Z');
  await expect((await openApp(admin, `/booking/${id}`)).getByText('08:00–09:00').first()).toBeVisible();
});
