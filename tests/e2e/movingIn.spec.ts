import { readFile } from 'node:fs/promises';

import iconv from 'iconv-lite';

import { book, on } from '../support/courtClub';
import { expect, NOW, test } from './support/fixtures';
import { inspect } from './support/inspect';

const button = (page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const shown = (page, text: string | RegExp) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

const LIST = [
  'Socios 2027',
  'Alias;Nombre;Apellidos;Correo;Nivel;Puntos',
  'Sim;Šime;O’Neil;sime@example.com;Avanzado;1.180',
  'Pepe;José;Muñoz;familia@example.com;Principiante;',
  'Mari;María;Muñoz;familia@example.com;;',
  'Lu;Lucía;Ferrer;;;',
].join('\r\n');

test('an admin imports a spreadsheet, and a member gets from the mail to Home with one press', async ({
  server,
  openApp,
}) => {
  const { club, admin } = await server.foundClub([], { name: 'Playa Norte' });
  const page = await openApp(admin, '/admin/roster');
  await shown(page, 'Confirm your own address first');
  await server.db.updateTable('users').set({ emailProvenAt: NOW }).where('id', '=', admin.id).execute();
  await button(page, 'Add people').click();

  async function pick(buffer: Buffer) {
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Choose a CSV or XLSX file').click();
    await (await chooser).setFiles({ name: 'socios.csv', mimeType: 'text/csv', buffer });
  }
  await pick(Buffer.from('d0cf11e0a1b11ae1', 'hex'));
  await shown(page, 'Save it as XLSX or CSV');
  await pick(iconv.encode(LIST, 'win1252'));
  await shown(page, 'sime@example.com · Advanced · 1180');
  await inspect(page);
  await page.getByText('Left out (2)').click();
  await shown(page, 'The same address as row 4');
  await button(page, /^Columns/).click();
  await button(page, /^Level:/).click();
  await page.getByRole('radio', { name: 'Not used' }).click();
  await expect(button(page, 'Level: Not used')).toBeVisible();
  await button(page, 'Done').click();
  await button(page, 'Add 2 people').click();
  await shown(page, '2 mails are still to go out');
  await server.sweep();
  await shown(page, 'sime@example.com · Invited');

  const link = /\/welcome\/\S+/.exec(server.mails.find(({ to }) => to === 'sime@example.com').text)[0];
  const sime = await openApp(null, link);
  await expect(sime.getByLabel('Name', { exact: true })).toHaveValue('Šime O’Neil');
  await inspect(sime);
  await button(sime, 'Join the club').click();
  await expect(sime.getByRole('tab', { name: 'Courts' })).toBeVisible();
  await shown(sime, club.name);
  await shown(page, '1 of 2 are in');

  await button(page, 'Add people').click();
  await page
    .getByLabel('Paste rows from a spreadsheet')
    .fill('Šime O’Neil\tsime@example.com\nZoë Vermeer\tzoe@example.com');
  await button(page, 'Check these rows').click();
  await button(page, 'Add 1 person').click();
  await button(page, /José Muñoz/).click();
  await button(page, 'Send the one reminder').click();
  await server.sweep();
  await expect.poll(() => server.mails.filter(({ to }) => to === 'familia@example.com').length).toBe(2);
});

test('an admin approves several requests, filters the members, and takes the numbers out', async ({
  server,
  openApp,
}) => {
  const { club, admin, members, courts } = await server.foundClub(['Dora'], { courts: 1 });
  await book(members[0], on(courts[0], 18));
  server.clock.advance({ days: 2 });
  const [ana, ben] = [await server.signUp('Ana', 'ana@example.com'), await server.signUp('Ben')];
  for (const applicant of [ana, ben]) await applicant.must('POST', `/clubs/${club.id}/join`);
  const page = await openApp(admin, '/admin/members?show=requests');

  const waiting = await openApp(ana);
  await waiting.getByLabel('A note for the admins (optional)').fill('I play with Dora');
  await waiting.getByRole('switch', { name: 'Share my e-mail with the admins' }).click();
  await button(waiting, 'Add to my request').click();
  await shown(page, 'I play with Dora');
  await shown(page, 'ana@example.com (not confirmed)');
  await button(page, 'Select several').click();
  await button(page, 'Select all').click();
  await button(page, 'Approve 2').click();
  await shown(page, 'No requests waiting');

  await page.goto('/admin/members');
  await page.getByText('Played in 30 days').click();
  await expect(page.getByRole('button', { name: /Member since/ })).toHaveText([/Dora/]);

  await page.goto('/admin/usage');
  await expect(page.getByRole('img', { name: 'Tuesday, 18:00: 20% full' })).toBeVisible();

  await page.goto('/admin/exports');
  const download = page.waitForEvent('download');
  await button(page, 'Download bookings').click();
  expect(await readFile(await (await download).path(), 'utf8')).toMatch(
    /^\ufeffDate,.*\r\n2027-03-02,18:00,19:00,60,Court 1,Dora,/,
  );
});
