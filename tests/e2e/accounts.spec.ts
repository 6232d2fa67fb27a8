import { clientOf, PASSWORD } from '../support/client';
import { expect, NOW, test } from './support/fixtures';

const field = (page, name: string) => page.getByLabel(name, { exact: true }).filter({ visible: true });
const button = (page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const heading = (page, name: string) => page.getByRole('heading', { name, exact: true });
const lastCode = (server) => server.mails.at(-1).text.match(/\b\d{6}\b/)[0];

async function signIn(page, email: string, password = PASSWORD) {
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

test('acceptance 1: a new user signs up, creates a club and is asked to add a court', async ({
  server,
  openApp,
}) => {
  const page = await openApp(null, '/', { timezoneId: 'America/Lima' });
  await button(page, 'Sign up').click();
  await field(page, 'Name').fill('Ana Ruiz');
  await field(page, 'E-mail').fill('ana@');
  await field(page, 'Password').fill('short');
  await button(page, 'Create account').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Enter an e-mail address like name@example.com',
    'Use at least 8 characters',
  ]);

  await field(page, 'E-mail').fill(' Ana@Example.com ');
  await field(page, 'Password').fill(PASSWORD);
  await page.getByRole('radio', { name: 'Advanced' }).click();
  await button(page, 'Create account').click();

  await button(page, 'Create club').click();
  await field(page, 'Club name').fill('Playa Norte');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Time zone: America/Lima').click();
  await page.getByRole('searchbox').last().fill('são paulo');
  await page.getByRole('radio', { name: 'America/Sao Paulo' }).click();
  await button(page, 'Create club').click();

  await expect(heading(page, 'Get your club playing')).toBeVisible();
  await page.getByRole('tab', { name: 'Courts' }).click();
  await expect(button(page, 'Add a court')).toBeVisible();

  const { token, user } = await server.nobody.must('POST', '/auth/login', {
    email: 'ana@example.com',
    password: PASSWORD,
  });
  expect(user).toMatchObject({ displayName: 'Ana Ruiz', level: 'advanced' });
  const me = await page.request.get('/api/me', { headers: { authorization: `Bearer ${token}` } });
  expect((await me.json()).memberships).toMatchObject([
    { clubName: 'Playa Norte', timeZone: 'America/Sao_Paulo', role: 'admin', status: 'active' },
  ]);
});

test('acceptance 2: a request is approved, and the waiting screen moves on by itself', async ({
  server,
  openApp,
}) => {
  const { club, admin } = await server.foundClub();
  const adminPage = await openApp(admin, '/admin');
  const page = await openApp(await server.signUp('Bruno'));

  await page.getByRole('searchbox').fill(club.name.slice(1, 6).toUpperCase());
  await button(page, `Ask to join: ${club.name}`).click();
  await expect(heading(page, 'Waiting for approval')).toBeVisible();

  await button(adminPage, /^1\s*Requests/).click();
  await button(adminPage, 'Approve Bruno').click();
  await expect(heading(adminPage, 'No requests waiting')).toBeVisible();

  await expect(page.getByText('Hi, Bruno').filter({ visible: true })).toBeVisible();
  await button(page, /1 unread/).click();
  await expect(button(page, new RegExp(club.name))).toBeVisible();
  await expect(page).toHaveURL('/inbox');
});

test('a new address signs in with a pasted code and is asked for a name and level', async ({
  server,
  openApp,
}) => {
  const page = await openApp(null);
  await field(page, 'E-mail').fill('cleo@example.com');
  await button(page, 'E-mail me a code').click();
  await button(page, 'Send the code').click();
  await expect(field(page, 'Code')).toBeVisible();

  await field(page, 'Code').fill(lastCode(server).replace(/^.../, 'Your code is $& '));
  await field(page, 'Name').fill('Cleo');
  await page.getByRole('radio', { name: 'Advanced' }).click();
  await button(page, 'Create account').click();
  await expect(page.getByText('Hi, Cleo')).toBeVisible();
  await button(page, 'Settings').click();
  await expect(page.getByText('Cleo · Advanced')).toBeVisible();
});

test('a first code sign-in says that the password was dropped, then goes on to the deep link', async ({
  server,
  openApp,
}) => {
  const { admin } = await server.foundClub();
  const page = await openApp(null, '/admin/members?show=requests');
  await button(page, 'E-mail me a code').click();
  await expect(heading(page, 'One-time code')).toBeVisible();
  await field(page, 'E-mail').fill(admin.email);
  await button(page, 'Send the code').click();
  await expect(field(page, 'Code')).toBeVisible();
  await field(page, 'Code').fill(lastCode(server));

  await expect(page.getByText(/The password set before that was removed/)).toBeVisible();
  await field(page, 'New password').fill('a new password');
  await button(page, 'Save').click();
  await expect(page).toHaveURL('/admin/members?show=requests');
  await server.nobody.must('POST', '/auth/login', { email: admin.email, password: 'a new password' });
});

test('a revoked sign-in returns to sign-in and then to the same screen; signing out starts afresh', async ({
  server,
  openApp,
}) => {
  const {
    members: [ana],
  } = await server.foundClub(['Ana']);
  const page = await openApp(ana, '/profile');
  await button(page, 'Settings').click();
  await expect(heading(page, 'Settings')).toBeVisible();

  await ana.must('POST', '/auth/logout');
  await expect(page.getByText('Your sign-in has ended')).toBeVisible();
  await signIn(page, ana.email, 'not my password');
  await expect(page.getByRole('alert')).toHaveText(/Wrong e-mail or password/);
  await signIn(page, ana.email);
  await expect(page).toHaveURL('/settings');

  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(page).toHaveURL('/sign-in');
  await signIn(page, ana.email);
  await expect(page.getByText('Hi, Ana')).toBeVisible();
});

test('a newcomer corrects a mistyped address, in the language that they chose, and is offered their club', async ({
  server,
  openApp,
}) => {
  const { club, admin } = await server.foundClub();
  await server.db.updateTable('users').set({ emailProvenAt: NOW }).where('id', '=', admin.id).execute();
  await admin.must('POST', '/roster', { rows: [{ name: 'Ana', email: 'ana@example.com' }], mail: false });
  await server.signUp('Ana', 'ana@exmaple.com');

  const page = await openApp(null);
  await page.getByRole('radio', { name: 'Italiano' }).click();
  await field(page, 'E-mail').fill('ana@exmaple.com');
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Accedi').click();
  await button(page, 'Conferma o correggi').click();
  await field(page, 'E-mail').fill('ana@example.com');
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Invia il codice').click();
  await expect(field(page, 'Codice')).toBeVisible();
  expect(server.mails.at(-1)).toMatchObject({
    to: 'ana@example.com',
    text: expect.stringContaining('Il tuo codice'),
  });
  await field(page, 'Codice').fill(lastCode(server));

  await button(page, `Entra in ${club.name}`).click();
  await expect(page.getByRole('tab', { name: 'Campi' })).toBeVisible();
});

test('a forgotten password that the code removes is not dropped in silence, and a form keeps what changed elsewhere', async ({
  server,
  openApp,
}) => {
  const [ana] = (await server.foundClub(['Ana'])).members;
  const page = await openApp(null, '/settings/profile');
  await field(page, 'E-mail').fill(ana.email);
  await button(page, 'Forgot your password?').click();
  await button(page, 'Send the code').click();
  await expect(field(page, 'Code')).toBeVisible();
  await field(page, 'Code').fill(lastCode(server));
  await expect(page.getByText(/The password set before that was removed/)).toBeVisible();
  await button(page, 'Go on without a password').click();

  await field(page, 'Name').fill('Ana Ruiz');
  await page.getByRole('radio', { name: 'Women’s' }).click();
  const tablet = clientOf(server.origin, await page.evaluate(() => localStorage.getItem('token')));
  await tablet.must('PATCH', '/me', { level: 'advanced' });
  await button(page, 'Save').click();
  await expect(page).toHaveURL('/settings');
  expect((await tablet.must('GET', '/me')).user).toMatchObject({
    displayName: 'Ana Ruiz',
    level: 'advanced',
    division: 'women',
  });
});
