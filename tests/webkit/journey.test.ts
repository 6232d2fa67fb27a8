// The web app in WebKit, Safari's engine. `npm run test:webkit` builds the app first.
import path from 'node:path';

import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';

import { addSite } from '@/server/site';

import { startWebKit } from './driver';
import { PASSWORD } from '../support/client';
import { book, gridOf, on, TODAY } from '../support/courtClub';
import { openLine } from '../support/line';
import { recordMatch } from '../support/matches';
import { startServer } from '../support/server';

/** Stands in for the system's file chooser, which WebDriver cannot reach. */
function answerFileChooser(base64: string) {
  const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  HTMLInputElement.prototype.dispatchEvent = function () {
    const chosen = new DataTransfer();
    chosen.items.add(new File([bytes], 'me.jpg', { type: 'image/jpeg' }));
    this.files = chosen.files;
    setTimeout(() => EventTarget.prototype.dispatchEvent.call(this, new Event('change')));
    return true;
  };
}

test('a member signs in, books, records and confirms, adds a photo, and reloads offline', async () => {
  const webRoot = path.resolve('dist/web');
  const prepare = (app) => addSite(app, { webRoot, encrypted: false });
  const server = await startServer({ now: `${TODAY}T07:00:00.000Z`, prepare });
  onTestFinished(server.close);
  const line = await openLine(server.origin);
  onTestFinished(line.close);
  const browser = await startWebKit();
  onTestFinished(browser.close);
  const { members, courts } = await server.foundClub(['Ana', 'Benedetta'], { courts: 1 });
  const [ana, benedetta] = members;

  await browser.open(line.origin);
  await browser.type('E-mail$', ana.email);
  await browser.type('Password$', PASSWORD);
  // Safari zooms in on an input with smaller text.
  expect(await browser.run(() => getComputedStyle(document.activeElement).fontSize)).toBe('16px');
  await browser.click('Sign in$');
  await browser.shows(/Hi, Ana/);

  await browser.click('Book a court$');
  await browser.click('Court 1, 10:00–11:00, Free');
  await browser.click('Book$');
  await browser.shows(/Court booked/i);
  await browser.click('Done$');
  await book(benedetta, on(courts[0], 12, 13, TODAY));
  await browser.shows(/Benedetta/);
  expect((await gridOf(ana, TODAY)).bookings).toHaveLength(2);

  await browser.open(`${line.origin}/match/new`);
  await browser.click('Singles');
  await browser.click('Add opponent');
  await browser.click('.*Benedetta');
  await browser.type('Set 1, Your side', '21');
  await browser.type('Set 1, Opponents', '15');
  await browser.click('Save result');
  await browser.shows(/Waiting for an opponent/);

  server.clock.advance({ hours: 4 });
  await recordMatch([benedetta, ana], '21-9');
  await browser.open(line.origin);
  await browser.click('Confirm$');
  await browser.shows(/980/);

  await browser.open(`${line.origin}/profile`);
  const photo = sharp({ create: { width: 6000, height: 4000, channels: 3, background: 'teal' } });
  await browser.click('Change your profile photo');
  await browser.run(answerFileChooser, (await photo.jpeg().toBuffer()).toString('base64'));
  await browser.click('Choose a photo');
  await browser.shows(/Photo saved/);
  const { photoUrl } = (await ana.must('GET', '/me')).user;
  const { dominant } = await sharp(await ana.must('GET', photoUrl.replace('/api', ''))).stats();
  expect(dominant.g - dominant.r).toBeGreaterThan(100);

  await browser.open(`${line.origin}/courts`);
  await browser.shows(/Benedetta/);
  await browser.run(() => navigator.serviceWorker.ready.then(() => true));
  line.cut();
  await browser.reload();
  await browser.shows(/Offline – last updated[^]*Benedetta/);
});
