import { PASSWORD } from '../support/client';
import { berlinTime } from '../support/courtClub';
import { expect, test } from './support/fixtures';

const button = (page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const field = (page, name: string) => page.getByLabel(name, { exact: true }).filter({ visible: true });
const text = (page, shown: string | RegExp) =>
  page.getByText(shown, { exact: true }).filter({ visible: true });

test('three members go from a club link opened signed out to a confirmed match', async ({
  server,
  openApp,
}) => {
  test.slow();
  const { admin, members } = await server.foundClub(['Ben'], { courts: 1, name: 'Sand <b>& Sun</b>' });
  const adminPage = await openApp(admin, '/invite-link');
  await button(adminPage, 'Make a link').click();
  const link = new URL(await text(adminPage, /\/join\//).innerText());

  const nina = await openApp(null, link.pathname);
  await expect(nina.getByRole('heading', { name: 'Sand <b>& Sun</b>' })).toBeVisible();
  await button(nina, 'Create an account').click();
  await field(nina, 'Name').fill('Nina');
  await field(nina, 'E-mail').fill('nina@example.com');
  await field(nina, 'Password').fill(PASSWORD);
  await button(nina, 'Create account').click();
  await expect(text(nina, 'Waiting for approval')).toBeVisible();

  await adminPage.goto('/admin/members?show=requests');
  await button(adminPage, /^Approve/).click();
  await expect(text(nina, 'Hi, Nina')).toBeVisible();

  const ben = await openApp(members[0], '/');
  await nina.goto('/connections');
  await button(nina, 'Connect with Ben').click();
  await button(ben, 'Accept the request from Nina').click();
  await button(nina, /Ben.*Beginner · 1000$/).click();
  await button(nina, 'Invite to match').click();
  await nina.getByRole('radio', { name: 'Singles' }).click();
  await button(nina, 'Choose members').click();
  await nina.getByRole('checkbox', { name: /Club Admin/ }).click();
  await button(nina, 'Choose 1 member').click();
  await field(nina, 'Note (optional)').fill('New here!');
  await button(nina, 'Send 2 invitations').click();
  await expect(text(nina, 'No answer yet')).toHaveCount(2);

  await adminPage.goto('/inbox');
  await button(adminPage, 'Decline the invitation from Nina').click();
  await expect(text(ben, 'New here!')).toBeVisible();
  await button(ben, 'Accept the invitation from Nina').click();
  await expect(text(nina, 'Declined')).toBeVisible();
  await expect(text(nina, 'In: 2 of 2')).toBeVisible();

  await button(nina, 'Book Court 1, 18:00–19:00').click();
  await expect(text(nina, 'Tomorrow · Court 1')).toBeVisible();
  expect((await members[0].must('GET', '/schedule')).items).toMatchObject([
    { start: berlinTime(18), booking: { owner: { displayName: 'Nina' }, players: [{ displayName: 'Ben' }] } },
  ]);

  server.clock.set(berlinTime(20));
  await ben.goto('/invitations');
  await button(ben, 'Record result').click();
  await ben.getByLabel('Set 1, Your side').fill('21');
  await ben.getByLabel('Set 1, Opponents').fill('17');
  await button(ben, 'Save result').click();
  await expect(text(ben, /Waiting for an opponent/)).toBeVisible();
  await nina.reload();
  await button(nina, /21.*17|17.*21/).click();
  await button(nina, 'Confirm').click();
  await expect(text(ben, 'Confirmed by Nina')).toBeVisible();
});

test('with no session to invite to, the profile leads into booking one and back', async ({
  server,
  openApp,
}) => {
  const [ana, ben] = (await server.foundClub(['Ana', 'Ben'], { courts: 1 })).members;
  const page = await openApp(ana, `/member/${ben.id}`);
  await button(page, 'Invite to open session').click();
  await button(page, 'Take Ben off the invitation').click();
  await button(page, 'Book a session').click();
  await expect(text(page, 'Choose at least one member')).toBeVisible();
  await button(page, 'Add Ben to the invitation').click();
  await button(page, 'Book a session').click();
  await button(page, 'Court 1, 10:00–11:00, Free').click();
  await button(page.getByRole('dialog'), 'Book').click();
  await button(page, 'Send invitation').click();

  await expect(text(page, 'No answer yet')).toBeVisible();
  expect((await ben.must('GET', '/invitations')).items).toMatchObject([
    { kind: 'session', courtName: 'Court 1' },
  ]);
});
