import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';

import { imageEndpoints } from '@/types/endpoints/images';
import { newsEndpoints } from '@/types/endpoints/news';

import type { Demo } from './demo';

const COURT_AT_SUNSET = `
  <svg xmlns="http://www.w3.org/2000/svg" width="1200" height="675" viewBox="0 0 320 180">
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="#4c1d95"/><stop offset=".6" stop-color="#db2777"/><stop offset="1" stop-color="#fbbf24"/>
    </linearGradient>
    <pattern id="mesh" width="5" height="5" patternUnits="userSpaceOnUse">
      <path d="M0 0h5v5" fill="none" stroke="#1e1b4b" stroke-width=".8"/>
    </pattern>
    <rect width="320" height="112" fill="url(#sky)"/>
    <circle cx="205" cy="108" r="28" fill="#fef3c7"/>
    <rect y="110" width="320" height="20" fill="#3730a3"/>
    <path d="M182 114h46M190 119h30M197 124h16" stroke="#fcd34d" stroke-width="1.5" stroke-linecap="round"/>
    <path d="M0 130q160-8 320 0v50H0z" fill="#e9b872"/>
    <path d="M95 136h130l60 36H35z" fill="none" stroke="#fff7ed" stroke-width="1.2"/>
    <rect x="58" y="76" width="204" height="30" fill="url(#mesh)" stroke="#fff7ed" stroke-width="1.6"/>
    <path d="M57 70v84M263 70v84" stroke="#1e1b4b" stroke-width="3.5" stroke-linecap="round"/>
    <circle cx="118" cy="44" r="11" fill="#fde047"/>
    <path d="M118 44q-5-5-2-11M118 44q7-2 11 3M118 44q-2 7-8 8" fill="none" stroke="#1d4ed8" stroke-width="1.6"/>
  </svg>`;

export async function seedNews({ upload, call, admin, today, travelTo }: Demo) {
  travelTo(subDays(today, 16));
  await call(admin, newsEndpoints.post, {
    title: 'Fresh sand on every court',
    body: 'Forty tonnes of washed sand went down this week. It is deeper than you are used to, so warm up well, and please rake before you leave.',
  });

  travelTo(subHours(today, 5));
  const picture = await upload(admin, imageEndpoints.addPicture, COURT_AT_SUNSET);
  await call(admin, newsEndpoints.post, {
    title: 'The Sunset doubles open is back',
    body: 'Eight teams, one long day and a final under the floodlights. Captains can register from the Events tab.\n\nNo partner yet? Look through the members, and invite someone of your level to a team.',
    imageId: picture.id,
  });

  travelTo(subHours(today, 2));
  await call(admin, newsEndpoints.post, {
    title: 'The car park is closed',
    body: 'It is being resurfaced for three days. Park by the harbour, five minutes away on foot.',
    urgent: true,
  });
}
