import { playMatch, ratingsOf, recordMatch } from '../support/matches';
import { expect, test } from './support/fixtures';

const button = (page, name) => page.getByRole('button', { name, exact: true });

async function chooseSingles(page, opponent) {
  await page.getByRole('radio', { name: 'Singles' }).click();
  await button(page, 'Add opponent').click();
  await page.getByRole('dialog').getByText(opponent, { exact: true }).click();
}

test('acceptance 6: a confirmed win shows live on a third member’s ladder and statistics', async ({
  server,
  openApp,
}) => {
  const { members } = await server.foundClub(['Ana', 'Bo', 'Cy']);
  const [ana, bo, cy] = members;
  const ladder = await openApp(cy, '/ranking');
  const profile = await openApp(cy, `/member/${ana.id}`);
  await expect(ladder.getByRole('button', { name: /Ana, Rating 1000/ })).toBeVisible();
  await expect(profile.getByText('Success rate').locator('..')).toContainText('—');
  const opponent = await openApp(bo, '/');

  const recorder = await openApp(ana, '/ranking');
  await button(recorder, 'Record match').click();
  await chooseSingles(recorder, 'Bo');
  await recorder.getByLabel('Set 1, Your side').click();
  await recorder.keyboard.type('2115', { delay: 30 });
  await button(recorder, 'Save result').click();
  await expect(recorder.getByText(/Waiting for an opponent/)).toBeVisible();

  await button(opponent, 'Confirm').click();
  await expect(opponent.getByRole('status').filter({ hasText: 'Your new rating' })).toContainText('980');
  await expect(opponent.getByText('Results to confirm')).toBeHidden();
  await expect(recorder.getByText('Confirmed by Bo')).toBeVisible();
  await button(recorder, 'How was this worked out?').click();
  await expect(recorder.getByText('K 40 × (1 − 0.5) ≈ +20')).toBeVisible();
  await expect(ladder.getByRole('button', { name: /Ana, Rating 1020, Up 20/ })).toBeVisible();
  await expect(ladder.getByRole('button', { name: /Bo, Rating 980, Down 20/ })).toBeVisible();
  await expect(profile.getByText('Success rate').locator('..')).toContainText('100%');
  await expect(profile.getByRole('img', { name: /Rating chart: from 1000 .* to 1020/ })).toBeVisible();
});

test('acceptance 7: a match without an answer confirms itself after 48 h', async ({ server, openApp }) => {
  const { members } = await server.foundClub(['Ana', 'Bo']);
  const match = await recordMatch(members);
  const page = await openApp(members[1], `/match/${match.id}`);
  await expect(button(page, 'Dispute')).toBeVisible();

  server.clock.advance({ hours: 48 });
  await server.sweep();
  await expect(page.getByText('Confirmed after 48 h without an answer')).toBeVisible();
  await expect(page.getByText('1000 → 980')).toBeVisible();
  await expect(button(page, 'Dispute')).toBeHidden();
});

test('acceptance 8: a set at 21–21 is refused, and nothing is saved', async ({ server, openApp }) => {
  const { members } = await server.foundClub(['Ana', 'Bo']);
  const page = await openApp(members[0], '/match/new');
  await chooseSingles(page, 'Bo');
  await page.getByLabel('Set 1, Your side').fill('21');
  await page.getByLabel('Set 1, Opponents').fill('21');
  await expect(page.getByRole('alert')).toHaveText(/Set 1 is tied at 21–21/);
  await button(page, 'Save result').click();

  await page.reload();
  await expect(page.getByLabel('Set 1, Opponents')).toHaveValue('21');
  expect((await members[0].must('GET', '/matches')).items).toEqual([]);
});

test('a quickly typed score loses no digit, and a tapped score is typed over', async ({
  server,
  openApp,
}) => {
  const { admin } = await server.foundClub();
  const page = await openApp(admin, '/match/new');
  const opponents = page.getByLabel('Set 1, Opponents');
  await page.getByLabel('Set 1, Your side').click();

  // The keys outrun the page's timers, as on a busy phone.
  await page.clock.pauseAt(Date.now() + 10_000);
  await page.keyboard.type('152');
  await page.clock.runFor(50);
  await page.keyboard.type('1');
  await expect(opponents).toHaveValue('21');

  await opponents.click();
  await page.clock.runFor(50);
  await page.keyboard.type('17');
  await expect(opponents).toHaveValue('17');
});

test('an admin rules on a dispute, then voids a confirmed match after seeing its effect', async ({
  server,
  openApp,
}) => {
  const { admin, members } = await server.foundClub(['Ana', 'Bo', 'Cy']);
  const [ana, bo, cy] = members;
  const mistake = await playMatch([ana, bo]);
  const disputed = await recordMatch([cy, ana]);
  await ana.must('POST', `/matches/${disputed.id}/dispute`, { reason: 'It was 15–21' });

  const page = await openApp(admin, '/admin/disputes');
  const dialog = page.getByRole('dialog');
  await expect(page.getByText('It was 15–21')).toBeVisible();
  await button(page, 'Confirm result').click();
  await button(dialog, 'Confirm result').click();
  await expect(page.getByText('No disputes')).toBeVisible();

  await page.goto(`/match/${mistake.id}`);
  await button(page, 'Void match').click();
  await expect(dialog).toContainText('3 ratings will change. 1 later match is rated again.');
  await expect(dialog).toContainText('1021 → 1020');
  await dialog.getByLabel('Reason').fill('Never played');
  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').click();
  await button(dialog, 'Void match').click();
  await expect(page.getByText('Voided by admin Club Admin')).toBeVisible();
  expect(await ratingsOf(members)).toEqual([980, 1000, 1020]);
});
