import { imageEndpoints } from '@/types/endpoints/images';

import { cycle, type Demo } from './demo';

const SKIES = ['#7dd3fc', '#fdba74', '#c4b5fd', '#5eead4', '#fda4af'];
const SKINS = ['#f1c27d', '#8d5524', '#e0ac69', '#ffdbac', '#c68642', '#6b4226', '#eab68b'];
const SHIRTS = ['#1d4ed8', '#be123c', '#047857', '#6d28d9'];
const CAPS = ['#fafafa', '#facc15', '#1f2937'];

/** A player in a cap and sunglasses, on the beach. */
const portrait = (index: number) => `
  <svg xmlns="http://www.w3.org/2000/svg" width="256" height="256" viewBox="0 0 64 64">
    <rect width="64" height="64" fill="${cycle(SKIES, index)}"/>
    <rect y="44" width="64" height="20" fill="#fde68a"/>
    <path d="M10 64c0-22 44-22 44 0z" fill="${cycle(SHIRTS, index)}"/>
    <g fill="${cycle(SKINS, index)}">
      <rect x="27" y="38" width="10" height="13" rx="5"/><ellipse cx="32" cy="30" rx="12" ry="14"/>
    </g>
    <path d="M19.5 24c0-16 25-16 25 0h6q2 2-1 2h-30z" fill="${cycle(CAPS, index)}"/>
    <path d="M21 28h22v2q-1 4-5 4t-5-4h-2q-1 4-5 4t-5-4z" fill="#111827"/>
    <path d="M28 38q4 3 8 0" fill="none" stroke="#fff" stroke-width="1.5" stroke-linecap="round"/>
  </svg>`;

const CREST = `
  <svg xmlns="http://www.w3.org/2000/svg" width="512" height="512" viewBox="0 0 64 64">
    <rect width="64" height="64" fill="#0c4a6e"/>
    <circle cx="32" cy="28" r="17" fill="#fbbf24"/>
    <path d="M32 28q-9-7-4-16.5M32 28q11-4 16.5 4M32 28q-2 11-12 12M27 19q10-5 20 1M41 29q-1 11-11 16M28 35q-9-4-11-14"
      fill="none" stroke="#0c4a6e" stroke-width="1.6" stroke-linecap="round"/>
    <path d="M0 44q8-7 16 0t16 0 16 0 16 0v20H0z" fill="#38bdf8"/>
    <path d="M0 53q8 6 16 0t16 0 16 0 16 0v11H0z" fill="#fef3c7"/>
  </svg>`;

/** The club has a logo and most members a photo; every third keeps their initials. */
export async function seedPhotos({ upload, club, member, admin, others }: Demo) {
  await upload(admin, imageEndpoints.setLogo, CREST, { clubId: club.id });
  for (const [index, person] of [member, admin, ...others].entries())
    if (index % 3 !== 2) await upload(person, imageEndpoints.setPhoto, portrait(index));
}
