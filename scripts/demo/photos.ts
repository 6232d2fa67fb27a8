import sharp from 'sharp';

import { imageEndpoints } from '@/types/images';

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

/** Most members have a photo; every third keeps their initials. */
export async function seedPhotos({ app, member, admin, others }: Demo) {
  const { method, path } = imageEndpoints.setPhoto;
  for (const [index, { token }] of [member, admin, ...others].entries()) {
    if (index % 3 === 2) continue;
    const response = await app.inject({
      method,
      url: `/api${path}`,
      headers: { authorization: `Bearer ${token}`, 'content-type': 'image/png' },
      payload: await sharp(Buffer.from(portrait(index)))
        .png()
        .toBuffer(),
    });
    if (response.statusCode >= 300) throw new Error(`A demo photo was refused: ${response.body}`);
  }
}
